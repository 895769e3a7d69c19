/** Catches typos only. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Folds width and case and trims. A Chinese or Japanese keyboard types a period as `。`. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase();
}

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(normalizeEmail(text));
}
