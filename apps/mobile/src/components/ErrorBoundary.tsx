import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component, type ContextType, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceContext } from '../device/DeviceContext';
import { baseApi } from '../services/api/baseApi';
import { selectIsOnline } from '../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FormScreen } from './form/FormScreen';

function CrashRecovery({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation('errors');
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  function restartApp(): void {
    // Cached data can be the cause. Offline, it is also the only copy.
    if (isOnline) dispatch(baseApi.util.resetApiState());
    onRestart();
  }

  return (
    <FormScreen>
      <EmptyState
        icon={faTriangleExclamation}
        hue="orange"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.restart')} onPress={restartApp} />
      </EmptyState>
    </FormScreen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  static contextType = DeviceContext;
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    (this.context as ContextType<typeof DeviceContext>)?.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashRecovery onRestart={() => this.setState({ hasError: false })} />;
  }
}
