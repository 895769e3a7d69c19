import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectIsOnline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';

/** Goes under a screen's header. Renders nothing while the device is online. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;

  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon icon={faCloud} size={14} color="onFill" />
      <Text variant="labelStrong" color="onFill" style={styles.text}>
        {t('offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
  text: { flexShrink: 1 },
}));
