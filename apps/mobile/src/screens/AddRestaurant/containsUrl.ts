const URL_PATTERN = /https?:\/\/\w|geo:-?\d|\w\.[a-z]{2,}\/[\w?]/i;

/** A URL without a scheme needs a path, because names such as "Eat.me" look like host names. */
export function containsUrl(text: string): boolean {
  return URL_PATTERN.test(text.normalize('NFKC'));
}
