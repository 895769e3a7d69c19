import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FullHeightScrollView } from '../../components/FullHeightScrollView';
import { InlineAlert } from '../../components/InlineAlert';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { useInviteScan } from './useInviteScan';

interface InviteScannerProps {
  isPaused: boolean;
  onFound(inviteCode: string): void;
  /** The button for the alternative to the camera. */
  fallback: ReactNode;
}

export function InviteScanner({ isPaused, onFound, fallback }: InviteScannerProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { QrScanner } = useDevice().camera;
  const isFocused = useIsFocused();
  const { handleScan, isLookingUp, failure, resetScan } = useInviteScan(onFound);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (hasCameraFailed) {
    return (
      <FullHeightScrollView>
        <EmptyState
          icon={faCamera}
          hue="red"
          title={t('scan.unavailable')}
          message={t('scan.unavailableMessage')}
        >
          <Button label={t('common:retry')} onPress={() => setHasCameraFailed(false)} />
          {fallback}
        </EmptyState>
      </FullHeightScrollView>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.viewfinder}>
        <QrScanner
          isActive={isFocused && !isPaused}
          onScan={handleScan}
          onError={() => setHasCameraFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame}>
          {isLookingUp && (
            <ActivityIndicator
              aria-label={t('common:loading')}
              size="large"
              color={colors.onFill}
            />
          )}
        </View>
      </View>
      <View style={styles.status}>
        {failure ? (
          <InlineAlert
            message={failure.message}
            action={
              failure.isRetryable ? { label: t('common:retry'), onPress: resetScan } : undefined
            }
          />
        ) : (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('scan.hint')}
          </Text>
        )}
      </View>
      {fallback}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, gap: spacing.md, padding: spacing.screen, paddingTop: spacing.sm },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.mediaBackground,
  },
  frame: {
    justifyContent: 'center',
    width: '66%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: radii.sheet,
  },
  status: { justifyContent: 'center', minHeight: 60 },
}));
