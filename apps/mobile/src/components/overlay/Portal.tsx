import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';

import {
  ConfirmContext,
  type OverlayEntry,
  OverlayRegistryContext,
  ToastContext,
} from './overlayContexts';

interface PortalProps {
  /** When it turns false, the last visible content stays during the exit transition. */
  isVisible: boolean;
  isModal: boolean;
  children: OverlayEntry['renderContent'];
}

/**
 * Renders its content in the `OverlayHost`. The content sees the contexts above the host and the
 * four forwarded here. Any other context between the host and the portal is lost.
 */
export function Portal({ isVisible, isModal, children }: PortalProps): null {
  const id = useId();
  const registry = useContext(OverlayRegistryContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const confirm = useContext(ConfirmContext);
  const showToast = useContext(ToastContext);
  if (registry === null) {
    throw new Error('Portal requires an OverlayHost ancestor');
  }

  useLayoutEffect(() => {
    if (!isVisible) {
      return;
    }
    registry.showEntry({
      id,
      isModal,
      renderContent: (progress) => (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <ConfirmContext value={confirm}>
              <ToastContext value={showToast}>{children(progress)}</ToastContext>
            </ConfirmContext>
          </NavigationRouteContext>
        </NavigationContext>
      ),
    });
  }, [children, confirm, id, isModal, isVisible, navigation, registry, route, showToast]);

  useLayoutEffect(
    () => (isVisible ? () => registry.hideEntry(id) : undefined),
    [id, isVisible, registry],
  );
  useLayoutEffect(() => () => registry.removeEntry(id), [id, registry]);

  return null;
}
