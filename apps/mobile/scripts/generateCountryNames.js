// Writes the Unicode CLDR country names that ship with Node. Hermes has no Intl.DisplayNames.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const CITIES_FILE = path.join(__dirname, '../../../servers/api/src/forkroll/cities/cities.csv');
const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');
const COUNTRY_CODE_FIELD = /(?<=,)[A-Z]{2}(?=,)/g;

const countryCodes = readFileSync(CITIES_FILE, 'utf8').match(COUNTRY_CODE_FIELD).sort();

for (const language of ['en', 'zh', 'ja']) {
  const names = new Intl.DisplayNames(language, { type: 'region', style: 'short' });
  const namesByCode = Object.fromEntries(countryCodes.map((code) => [code, names.of(code)]));
  const outputFile = path.join(LOCALES_DIRECTORY, language, 'countries.json');
  writeFileSync(outputFile, `${JSON.stringify(namesByCode, null, 2)}\n`);
}
