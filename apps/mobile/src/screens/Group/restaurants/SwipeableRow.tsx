import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/Icon';
import type { AccessibilityActionProps } from '../../../components/ListRow';
import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';

const ACTION_WIDTH = 84;

export interface SwipeAction {
  name: string;
  label: string;
  icon: IconDefinition;
  fill: ColorName;
  onPress(): void;
}

interface SwipeableRowProps {
  /** The row closes when the list recycles it for another id. */
  itemId: string;
  actions: readonly SwipeAction[];
  onSwipeStart(row: SwipeableMethods | null): void;
  onPress(): void;
  /** Spread the props on the pressable row, so that a screen reader offers the same actions. */
  children(props: AccessibilityActionProps & { onPress(): void }): ReactNode;
}

export function SwipeableRow({
  itemId,
  actions,
  onSwipeStart,
  onPress,
  children,
}: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A closed row mounts no buttons, which keeps scrolling cheap and hides them from screen readers.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  const renderButton = (action: SwipeAction): ReactElement => (
    <PressableArea
      key={action.name}
      label={action.label}
      onPress={() => {
        swipeableRef.current?.close();
        action.onPress();
      }}
      style={[styles.action, { backgroundColor: colors[action.fill] }]}
    >
      <Icon icon={action.icon} size={18} color="onFill" />
      <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1.4}>
        {action.label}
      </Text>
    </PressableArea>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => {
        setIsSwiped(true);
        onSwipeStart(swipeableRef.current);
      }}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isSwiped && actions.map(renderButton)}
        </View>
      )}
    >
      {children({
        onPress: () => !isSwiped && onPress(),
        accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { backgroundColor: colors.background },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
