// Writes the Unicode CLDR country names that ship with Node. Hermes has no Intl.DisplayNames.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const twoLetterCodes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

for (const language of ['en', 'zh', 'ja']) {
  const names = new Intl.DisplayNames(language, {
    type: 'region',
    style: 'short',
    fallback: 'none',
  });
  // JSON.stringify omits the unassigned codes, whose name is undefined.
  const namesByCode = Object.fromEntries(twoLetterCodes.map((code) => [code, names.of(code)]));
  const outputFile = path.join(LOCALES_DIRECTORY, language, 'countries.json');
  writeFileSync(outputFile, `${JSON.stringify(namesByCode, null, 2)}\n`);
}
