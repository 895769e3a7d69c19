import type { Mention } from '../../../services/api/generatedApi';
import { splitLinks, type TextSegment } from '../rows/links';

export interface MessageSegment extends TextSegment {
  /** Set for a mention. Members who have the same name share one. */
  userIds?: string[];
}

/** Splits `text` at its mentions, and the rest at its links. The segments add up to `text`. */
export function splitMentions(text: string, mentions: Mention[] = []): MessageSegment[] {
  const codePoints = Array.from(text);
  const sliceText = (start: number, end?: number): string => codePoints.slice(start, end).join('');
  const segments: MessageSegment[] = [];
  let offset = 0;
  for (const { userId, start, end } of mentions) {
    if (start < offset) {
      segments.at(-1)?.userIds?.push(userId);
    } else {
      const mention = { text: sliceText(start, end), url: null, userIds: [userId] };
      segments.push(...splitLinks(sliceText(offset, start)), mention);
      offset = end;
    }
  }
  return [...segments, ...splitLinks(sliceText(offset))];
}
