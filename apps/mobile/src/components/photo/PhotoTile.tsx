import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoImage, type RemotePhoto } from '../../hooks/photo/usePhotoImage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../Icon';
import { PressableArea, type PressableAreaProps } from '../PressableArea';

export interface PhotoTileProps extends Omit<PressableAreaProps, 'label' | 'onPress'> {
  photo: RemotePhoto;
  /** Its position among `count` photos, for screen readers. */
  index: number;
  count: number;
  onPress(): void;
}

/** A thumbnail that opens its photo. After a failed download, a press tries again. */
export function PhotoTile({
  photo,
  index,
  count,
  onPress,
  style,
  children,
  ...pressableProps
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useTileStyles();
  const { imageProps, isFailed, retry } = usePhotoImage(photo, 'thumbnail');
  const label = count === 1 ? t('photo') : t('photoAt', { position: index + 1, total: count });

  return (
    <PressableArea
      label={isFailed ? t('loadFailed') : label}
      onPress={isFailed ? retry : onPress}
      style={[styles.tile, style]}
      {...pressableProps}
    >
      <Image {...imageProps} style={StyleSheet.absoluteFill} />
      {isFailed && (
        <View style={styles.badge}>
          <Icon icon={faRotateRight} size={18} color="onFill" />
        </View>
      )}
      {children}
    </PressableArea>
  );
}

export const useTileStyles = createThemedStyles(({ colors, radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
