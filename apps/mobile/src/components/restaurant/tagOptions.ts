import { countTags } from '../../utils/filters/options';
import { SUGGESTED_TAGS } from '../../utils/tags';
import { normalizeForSearch } from '../../utils/text';

/** Returns the tags of `restaurants`, the most used first, followed by the suggested tags. */
export function listTagOptions(restaurants: readonly { tags: readonly string[] }[]): string[] {
  const usedTags = countTags(restaurants.map(({ tags }) => ({ tags }))).keys();
  return [...new Set([...usedTags, ...SUGGESTED_TAGS])];
}

/** Returns the option that differs from `tag` only in case, width or accents, otherwise `tag`. */
export function matchTagOption(tag: string, options: readonly string[]): string {
  return options.find((option) => normalizeForSearch(option) === normalizeForSearch(tag)) ?? tag;
}
