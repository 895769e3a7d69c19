import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { CountBadge } from './CountBadge';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

export interface TopTab<Value extends string> {
  value: Value;
  label: string;
  badgeCount?: number;
  /** What a screen reader says for a non-zero `badgeCount`, such as "3 unread messages". */
  badgeLabel?: string;
  isBadgeMuted?: boolean;
}

interface TopTabsProps<Value extends string> {
  tabs: readonly TopTab<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Scrolls horizontally when large text and badges exceed the screen width. */
export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.row}>
        {tabs.map(({ value: tabValue, label, badgeCount = 0, badgeLabel, isBadgeMuted }) => {
          const isSelected = tabValue === value;
          return (
            <PressableArea
              key={tabValue}
              role="tab"
              label={badgeCount > 0 ? `${label}, ${badgeLabel ?? badgeCount}` : label}
              aria-selected={isSelected}
              onPress={() => onChange(tabValue)}
              style={styles.tab}
            >
              <Text
                variant="rowTitle"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {label}
              </Text>
              <CountBadge count={badgeCount} isMuted={isBadgeMuted} />
              {isSelected && <View style={styles.underline} />}
            </PressableArea>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 46,
    paddingHorizontal: spacing.xs,
  },
  label: { fontSize: typography.bodySmall.fontSize },
  underline: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: -1,
    height: 3,
    backgroundColor: colors.primary,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
}));
