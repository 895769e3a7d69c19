import { useCallback } from 'react';

import { resources } from '../i18n/i18n';
import { type Language, LANGUAGES } from '../i18n/language';
import type { en } from '../i18n/locales/en';
import { useLanguage } from '../i18n/useLanguage';
import { APPEARANCES } from '../services/api/generatedAppearances';
import { type Hue, HUES } from '../theme/colors';
import { selectByHash } from './hash';
import { isBlank, normalizeForSearch } from './text';

type TagKey = keyof typeof en.tags;

export interface TileAppearance {
  emoji: string;
  hue: Hue;
}

export const TAG_APPEARANCES: Record<TagKey, TileAppearance> = APPEARANCES;
/** The OpenStreetMap amenity, which stands for an unknown cuisine. */
const GENERIC_CUISINE = 'restaurant';

export interface TaggedRestaurant {
  name?: string | null;
  /** One lower-case OpenStreetMap value, or free text. */
  cuisine?: string | null;
  tags?: readonly string[];
}

export const SUGGESTED_TAGS: readonly TagKey[] = [
  'late_night',
  'cheap',
  'date',
  'big_groups',
  'lunch',
  'drinks',
  'vegetarian',
  'brunch',
  'spicy',
  'takeout',
];

function isTagKey(tag: string): tag is TagKey {
  return Object.hasOwn(TAG_APPEARANCES, tag);
}

function getTagLabel(tag: string, language: Language): string {
  return isTagKey(tag) ? resources[language].tags[tag] : tag;
}

/** Returns the label of `tag` in every language, so that a search matches any of them. */
export function getTagLabels(tag: string): string[] {
  return [...new Set(LANGUAGES.map((language) => getTagLabel(tag, language)))];
}

/** Returns a function that translates a known tag key and returns any other tag unchanged. */
export function useTagLabel(): (tag: string) => string {
  const language = useLanguage();
  return useCallback((tag) => getTagLabel(tag, language), [language]);
}

function normalizeTag(text: string): string {
  return normalizeForSearch(text).replace(/[\s_-]/g, '');
}

const TAG_KEYS_BY_SPELLING = new Map(
  Object.keys(TAG_APPEARANCES).flatMap((key) =>
    [key, ...getTagLabels(key)].map((spelling) => [normalizeTag(spelling), key] as const),
  ),
);

/** Maps a label in any language, case or width to its key. Other text is only trimmed. */
export function resolveTag(typedText: string): string {
  return TAG_KEYS_BY_SPELLING.get(normalizeTag(typedText)) ?? typedText.trim();
}

/** A comma between digits, as in "1,000円", separates nothing. The server has the same rule. */
const TAG_SEPARATOR = /(?<!\d)[,，]|[,，](?!\d)|[、､]/;

export function splitTags(typedText: string): string[] {
  return typedText
    .split(TAG_SEPARATOR)
    .filter((text) => !isBlank(text))
    .map(resolveTag);
}

/** Returns the cuisine followed by the tags, without duplicates or the generic cuisine. */
export function getRestaurantTags({ cuisine, tags = [] }: TaggedRestaurant): string[] {
  return [...new Set(cuisine ? [cuisine, ...tags] : tags)].filter((tag) => tag !== GENERIC_CUISINE);
}

export function getRestaurantAppearance(restaurant: TaggedRestaurant): TileAppearance {
  const knownTag = getRestaurantTags(restaurant).find(isTagKey);
  if (knownTag !== undefined) return TAG_APPEARANCES[knownTag];
  // Many imported places have no cuisine, so the name varies their hue.
  return { ...TAG_APPEARANCES[GENERIC_CUISINE], hue: selectByHash(HUES, restaurant.name ?? '') };
}
