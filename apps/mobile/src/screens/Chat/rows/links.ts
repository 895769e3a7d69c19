import { LinkifyIt } from 'linkify-it';

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

const CJK_RUN = /[\u3040-\u30ff\u3400-\u9fff]+/g;
const URL_DELIMITER = /[/=+&]/;

/**
 * Chinese and Japanese put no space around a link, and linkify-it needs one. A run beside a URL
 * delimiter is part of the link. Spaces replace the other runs, which keeps every offset.
 */
function maskCjkWords(text: string): string {
  return text.replace(CJK_RUN, (run, index: number) => {
    const neighbors = text.charAt(index - 1) + text.charAt(index + run.length);
    return URL_DELIMITER.test(neighbors) ? run : ' '.repeat(run.length);
  });
}

/** Splits `text` at its HTTP and HTTPS links. The segments add up to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, lastIndex, url } of linkify.match(maskCjkWords(text)) ?? []) {
    segments.push({ text: text.slice(offset, index), url: null });
    segments.push({ text: text.slice(index, lastIndex), url });
    offset = lastIndex;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter((segment) => segment.text !== '');
}
