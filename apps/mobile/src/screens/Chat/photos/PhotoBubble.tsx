import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { MessagePhoto } from '../../../services/api/generatedApi';
import { BubblePressable } from '../rows/BubblePressable';
import { getBubbleSize } from './photoSize';
import { usePhotoFrameStyles } from './usePhotoFrameStyles';
import { usePhotoImage } from './usePhotoImage';

interface PhotoBubbleProps {
  groupId: string;
  photo: MessagePhoto;
  onPress(): void;
  onLongPress?(): void;
}

export function PhotoBubble({
  groupId,
  photo,
  onPress,
  onLongPress,
}: PhotoBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = usePhotoFrameStyles();
  const { imageProps, isFailed, retry } = usePhotoImage(groupId, photo.photoKey);

  return (
    <BubblePressable
      label={t(isFailed ? 'photo.loadFailed' : 'photo.label')}
      onPress={isFailed ? retry : onPress}
      onLongPress={onLongPress}
      style={[styles.frame, getBubbleSize(photo)]}
    >
      {isFailed ? (
        <>
          <Icon icon={faRotateRight} size={20} color="textSecondary" />
          <Text variant="caption" color="textSecondary" align="center">
            {t('photo.loadFailed')}
          </Text>
        </>
      ) : (
        <Image {...imageProps} placeholderContentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </BubblePressable>
  );
}
