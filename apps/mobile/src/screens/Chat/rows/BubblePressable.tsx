import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableArea, type PressableAreaProps } from '../../../components/PressableArea';

interface BubblePressableProps extends PressableAreaProps {
  onLongPress?(): void;
}

/** Offers the long press to screen readers too, as a named action. */
export function useLongPressProps(
  onLongPress: (() => void) | undefined,
): Omit<PressableAreaProps, 'label' | 'onPress'> {
  const { t } = useTranslation('chat');
  return {
    onLongPress,
    accessibilityActions: onLongPress && [{ name: 'longpress', label: t('message.showActions') }],
    onAccessibilityAction: onLongPress,
    delayLongPress: 350,
  };
}

export function BubblePressable(props: BubblePressableProps): ReactElement {
  return <PressableArea {...useLongPressProps(props.onLongPress)} hitSlop={2} {...props} />;
}
