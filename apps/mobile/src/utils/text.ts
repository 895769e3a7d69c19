import hanVariants from './hanVariants.json';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const HAN_CHARACTERS = /[\u4e00-\u9fff]/g;
/** The listed letters and symbols are Hangul fillers, empty Braille and the object placeholder. */
const BLANK_TEXT = /^[\s\p{Cc}\p{Cf}\p{Me}\p{Mn}\u115f\u1160\u3164\uffa0\u2800\ufffc]*$/u;
const SIMPLIFIED_FORMS = new Map(
  Array.from(hanVariants.variants, (variant, index) => [variant, hanVariants.simplified[index]]),
);

/** Counts code points after trimming, as the server does. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns whether `text` would draw nothing. The server treats such text as empty. */
export function isBlank(text: string): boolean {
  return BLANK_TEXT.test(text);
}

/**
 * Folds width, case, Latin accents and whitespace, and maps katakana to hiragana and traditional or
 * Japanese Han forms to simplified ones. Kana voicing marks are kept: they distinguish words.
 */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(HAN_CHARACTERS, (character) => SIMPLIFIED_FORMS.get(character) ?? character)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Replaces spaces with no-break spaces, so that `text` moves to the next line as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Joins the non-empty parts of a subtitle, as in "Ebisu · Ramen". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
