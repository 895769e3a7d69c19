import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableArea, type PressableAreaProps } from '../../../components/PressableArea';

interface BubblePressableProps extends PressableAreaProps {
  onLongPress?(): void;
}

/** Offers the long press to screen readers too, as a named action. */
export function BubblePressable(props: BubblePressableProps): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <PressableArea
      accessibilityActions={
        props.onLongPress && [{ name: 'longpress', label: t('message.showActions') }]
      }
      onAccessibilityAction={props.onLongPress}
      delayLongPress={350}
      hitSlop={2}
      {...props}
    />
  );
}
