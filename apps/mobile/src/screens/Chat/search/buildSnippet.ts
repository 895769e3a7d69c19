import { normalizeForSearch } from '../../../utils/text';

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** In code points. With wide characters too, the first match is within the lines shown. */
const LEADING_LENGTH = 16;
const MAX_LENGTH = 160;
const WORD = /[\p{L}\p{N}]+/gu;

/** Returns the part of `text` from shortly before the first match of a word of `query`. */
export function buildSnippet(text: string, query: string): SnippetSegment[] {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const folded = characters.map((character) => normalizeForSearch(character) || ' ');
  const foldedText = folded.join('');
  const indexByOffset = folded.flatMap(({ length }, index) => Array<number>(length).fill(index));

  const matchedIndexes = new Set<number>();
  for (const word of normalizeForSearch(query).match(WORD) ?? []) {
    for (const { index } of foldedText.matchAll(new RegExp(word, 'g'))) {
      for (const item of indexByOffset.slice(index, index + word.length)) matchedIndexes.add(item);
    }
  }

  const firstIndex = characters.findIndex((_character, index) => matchedIndexes.has(index));
  const start = firstIndex > 2 * LEADING_LENGTH ? firstIndex - LEADING_LENGTH : 0;
  const segments: SnippetSegment[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(start, start + MAX_LENGTH).forEach((character, index) => {
    const isMatch = matchedIndexes.has(start + index);
    const last = segments.at(-1);
    if (last?.isMatch === isMatch) last.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
