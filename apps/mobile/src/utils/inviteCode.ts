/** The server's alphabet, which omits the look-alikes 0, O, 1, I and L. */
const CODE_PATTERN = /^[2-9A-HJKMNP-Z]{8}$/;
/** The app's own scheme, or the server's link, which the system hands to an installed app. */
const DEEP_LINK_PATTERN = /^(forkroll:\/|https?:\/\/[^/]+)\/join/i;
const LINK_PATTERN = /(?:FORKROLL:\/|HTTPS?:\/\/\S+?)\/JOIN\/([0-9A-Z]+)/g;
const SEPARATORS = /[\s\u200b-\u200f\u2010-\u2015\u2060\u2212\u30fc-]/g;

/**
 * Returns the code in `text`, or null. `text` is a code in any case, width or spacing, a deep link,
 * a web link, or a message that contains a link.
 */
export function parseInviteCode(text: string): string | null {
  const normalizedText = text.normalize('NFKC').toUpperCase();
  // In the shared text the group's name comes first, and a name can contain a link too.
  const linkCodes = Array.from(
    normalizedText.matchAll(LINK_PATTERN),
    (match) => match[1] ?? '',
  ).reverse();
  const candidates = [...linkCodes, normalizedText.replace(SEPARATORS, '')];
  return candidates.find((candidate) => CODE_PATTERN.test(candidate)) ?? null;
}

export function isInviteDeepLink(url: string): boolean {
  return DEEP_LINK_PATTERN.test(url);
}

/** Splits the code into two halves for reading aloud, as in "K7PM 4XQ2". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
