import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry(): void;
  isRetrying?: boolean;
  /** Shows the offline banner's icon in place of the warning sign. */
  isOffline?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? faCloud : faTriangleExclamation}
      hue={isOffline ? 'blue' : 'red'}
      title={title ?? t('errorTitle')}
      message={message}
    >
      <Button
        label={t('retry')}
        icon={faRotateRight}
        variant="tinted"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
