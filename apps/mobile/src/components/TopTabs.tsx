import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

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
}

interface TopTabsProps<Value extends string> {
  tabs: readonly TopTab<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
  style,
}: TopTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.row, style]}>
      {tabs.map(({ value: tabValue, label, badgeCount = 0, badgeLabel }) => {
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
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
            <CountBadge count={badgeCount} />
            {isSelected && <View style={styles.underline} />}
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  row: {
    flexDirection: 'row',
    marginHorizontal: spacing.screen,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 46,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1, fontSize: typography.bodySmall.fontSize },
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
