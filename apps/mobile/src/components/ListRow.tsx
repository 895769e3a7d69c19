import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Separator } from './Separator';
import { Text } from './Text';

export type AccessibilityActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface ListRowProps extends AccessibilityActionProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content. A control belongs in `action`. */
  trailing?: ReactNode;
  /** A control beside the pressable part, where a screen reader can reach it. */
  action?: ReactNode;
  onPress?(): void;
  /** Defaults to the title and the subtitle. */
  label?: string;
  hasChevron?: boolean;
  hasSeparator?: boolean;
  /** Also lets the subtitle and `children` extend under `trailing`. */
  isTopAligned?: boolean;
  /** Pads both sides by the screen margin. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  label = subtitle ? `${title}, ${subtitle}` : title,
  hasChevron = false,
  hasSeparator = false,
  isTopAligned = false,
  isInset = true,
  style,
  children,
  ...accessibilityActionProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const mainStyle = [
    styles.main,
    isTopAligned && styles.topAligned,
    isInset && styles.inset,
    Boolean(action) && styles.beforeAction,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {isTopAligned && trailing}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {!isTopAligned && trailing}
      {hasChevron && <Icon icon={faChevronRight} size={13} color="textSecondary" />}
    </>
  );

  return (
    <View style={style}>
      <View style={styles.row}>
        {onPress ? (
          <PressableArea
            {...accessibilityActionProps}
            label={label}
            feedback="highlight"
            onPress={() => onPress()}
            style={mainStyle}
          >
            {content}
          </PressableArea>
        ) : (
          <View style={mainStyle}>{content}</View>
        )}
        {action && <View style={isInset && styles.actionInset}>{action}</View>}
      </View>
      {hasSeparator && <Separator isInset={isInset} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
  },
  topAligned: { alignItems: 'flex-start' },
  inset: { paddingHorizontal: spacing.screen },
  beforeAction: { paddingRight: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  texts: { flex: 1, gap: spacing.xxs },
  actionInset: { paddingRight: spacing.screen },
}));
