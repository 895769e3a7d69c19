import type { MemberResponse } from '../../../services/api/generatedApi';
import { normalizeForSearch } from '../../../utils/text';

/** The part of a draft from an at sign to the caret. */
export interface MentionQuery {
  start: number;
  end: number;
  /** Without the at sign. */
  text: string;
}

/** As on the server, an at sign inside an email address or a URL starts no mention. */
const OPEN_MENTION = /(?:^|[^\w/=])[@＠]([^@＠\n]{0,40})$/;

/**
 * Returns where the edit from `previous` to `text` ends. Selection events would tell the same, but
 * iOS and Android send them on different sides of the text event.
 */
export function findEditEnd(previous: string, text: string): number {
  const maxLength = Math.min(previous.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previous[prefixLength] === text[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    suffixLength < maxLength - prefixLength &&
    previous.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return text.length - suffixLength;
}

/** A trailing space closes the mention, as it does after `insertMention`. */
export function findMentionQuery(draft: string, caret: number): MentionQuery | null {
  const text = OPEN_MENTION.exec(draft.slice(0, caret))?.[1];
  if (text === undefined || text !== text.trim()) return null;
  return { start: caret - text.length - 1, end: caret, text };
}

/** Names that start with `text` come before those that only contain it. */
export function matchMembers(members: MemberResponse[], text: string): MemberResponse[] {
  const query = normalizeForSearch(text);
  return members
    .map((member) => ({ member, offset: normalizeForSearch(member.displayName).indexOf(query) }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => first.offset - second.offset)
    .map(({ member }) => member);
}

export function insertMention(draft: string, { start, end }: MentionQuery, name: string): string {
  return `${draft.slice(0, start)}@${name} ${draft.slice(end).replace(/^ /, '')}`;
}
