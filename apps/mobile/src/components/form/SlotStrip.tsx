import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { PressableArea } from '../PressableArea';
import { MAX_FONT_SCALE, Text } from '../Text';

export interface SlotText {
  caption?: string;
  title: string;
}

export interface SlotStripProps<Value> {
  label: string;
  values: Value[];
  selectedValue: Value;
  describeValue: (value: Value) => SlotText;
  onSelect: (value: Value) => void;
}

const SLOT_WIDTH = 82;

/** A scrolling row of choices, which centers the selected one. */
export function SlotStrip<Value extends string | number>({
  label,
  values,
  selectedValue,
  describeValue,
  onSelect,
}: SlotStripProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const list = useRef<FlatList<Value>>(null);
  const hasScrolled = useRef(false);
  const width = Math.round(SLOT_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
  const length = width + spacing.sm;
  const selectedIndex = Math.max(0, values.indexOf(selectedValue));
  const offset = Math.max(0, spacing.screen + selectedIndex * length - (windowWidth - width) / 2);

  useEffect(() => {
    if (hasScrolled.current) list.current?.scrollToOffset({ offset });
  }, [offset]);

  function scrollInitially(): void {
    if (!hasScrolled.current) list.current?.scrollToOffset({ offset, animated: false });
    hasScrolled.current = true;
  }

  function renderSlot({ item: value }: { item: Value }): ReactElement {
    const { caption, title } = describeValue(value);
    const isSelected = value === selectedValue;
    return (
      <PressableArea
        role="radio"
        label={caption ? `${caption} ${title}` : title}
        aria-checked={isSelected}
        onPress={() => onSelect(value)}
        style={[styles.slot, isSelected && styles.selected, { width }]}
      >
        {caption && (
          <Text variant="micro" color={isSelected ? 'onFill' : 'textSecondary'} numberOfLines={1}>
            {caption}
          </Text>
        )}
        <Text variant="labelStrong" color={isSelected ? 'onFill' : 'text'} align="center">
          {title}
        </Text>
      </PressableArea>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      <FlatList
        ref={list}
        horizontal
        data={values}
        keyExtractor={String}
        renderItem={renderSlot}
        getItemLayout={(_data, index) => ({
          length,
          offset: spacing.screen + index * length,
          index,
        })}
        onContentSizeChange={scrollInitially}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  strip: { marginHorizontal: -spacing.screen },
  content: { paddingLeft: spacing.screen, paddingRight: spacing.screen - spacing.sm },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryFill },
}));
