import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceContext';
import { usePermission } from '../hooks/device/usePermission';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FullHeightScrollView } from './FullHeightScrollView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface CameraPermissionGateProps {
  title?: string;
  /** Says what the camera is needed for. */
  message: string;
  onClose?(): void;
  /** Buttons for the alternatives to the camera. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Requests the camera permission, then renders `children` or a full-screen explanation. */
export function CameraPermissionGate({
  title,
  message,
  onClose,
  fallback,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { t } = useTranslation('groups');
  const { camera } = useDevice();
  const { status, requestPermission, grantAction } = usePermission(camera);

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  if (status === 'granted') return children;
  return (
    <Screen>
      {onClose && <ScreenHeader title={title} onClose={onClose} />}
      {(status === 'denied' || status === 'blocked') && (
        <FullHeightScrollView>
          <EmptyState icon={faCamera} hue="purple" title={t('camera.denied')} message={message}>
            <Button {...grantAction} />
            {fallback}
          </EmptyState>
        </FullHeightScrollView>
      )}
    </Screen>
  );
}
