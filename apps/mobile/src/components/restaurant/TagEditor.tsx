import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../services/api/generatedLimits';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTagLabel } from '../../utils/tags';
import { toggleItem } from '../../utils/toggleItem';
import { Chip } from '../Chip';
import { InlineAlert } from '../InlineAlert';
import { Text } from '../Text';
import { NewTagDialog } from './NewTagDialog';
import { listTagOptions, matchTagOption } from './tagOptions';

const MAX_TAG_COUNT = LIMITS.SaveRestaurantRequest.tags.maxItems;
const COLLAPSED_OPTION_COUNT = 6;

interface TagEditorProps {
  groupId: string;
  /** Its saved tags are no options, so that a typed tag can correct their spelling. */
  restaurantId?: string;
  value: string[];
  error: string | undefined;
  onChange(tags: string[]): void;
}

export function TagEditor({
  groupId,
  restaurantId,
  value,
  error,
  onChange,
}: TagEditorProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const getTagLabel = useTagLabel();
  const { data: restaurants = [] } = restaurantsApi.endpoints.listRestaurants.useQueryState({
    groupId,
  });
  // The initial and typed tags stay listed after they are deselected.
  const [pinnedTags, setPinnedTags] = useState(value);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  const options = listTagOptions(restaurants.filter(({ id }) => id !== restaurantId));
  const listedOptions = isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT);
  const listedTags = [...new Set([...listedOptions, ...pinnedTags, ...value])];
  const isFull = value.length >= MAX_TAG_COUNT;

  function toggleTag(tag: string): void {
    onChange(toggleItem(value, tag));
  }

  /** A typed tag replaces one that differs only in its spelling. */
  function appendTag(tags: string[], typedTag: string): string[] {
    const tag = matchTagOption(typedTag, options);
    return [...tags.filter((candidate) => matchTagOption(candidate, [tag]) !== tag), tag];
  }

  function addTags(typedTags: string[]): void {
    setPinnedTags(typedTags.reduce(appendTag, pinnedTags));
    onChange(typedTags.reduce(appendTag, value));
  }

  return (
    <View>
      <View style={styles.chips}>
        {listedTags.map((tag) => (
          <Chip
            key={tag}
            label={getTagLabel(tag)}
            isSelected={value.includes(tag)}
            isDisabled={isFull && !value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
        {!isExpanded && (
          <Chip
            label={t('tags.showAll')}
            trailingIcon={faChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          label={t('tags.new')}
          icon={faPlus}
          isDisabled={isFull}
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isFull && (
        <Text variant="caption" color="textSecondary">
          {t('tags.limit', { max: MAX_TAG_COUNT })}
        </Text>
      )}
      {error && <InlineAlert message={error} />}
      <NewTagDialog
        isVisible={isAdding}
        freeTagCount={MAX_TAG_COUNT - value.length}
        onAdd={addTags}
        onClose={() => setIsAdding(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
