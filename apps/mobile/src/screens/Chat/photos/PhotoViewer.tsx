import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { MessagePhoto, MessageResponse } from '../../../services/api/generatedApi';
import { joinDetails } from '../../../utils/text';
import { MediaOverlay } from './MediaOverlay';
import { usePhotoImage } from './usePhotoImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  /** The viewer is open while this has a photo, so a deletion closes it. */
  message: MessageResponse | undefined;
  onClose(): void;
}

export function PhotoViewer({ message, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation('chat');
  const photo = message?.kind === 'photo' ? message.photo : null;
  return (
    <MediaOverlay isVisible={photo !== null} label={t('photo.label')} onClose={onClose}>
      {message && photo && <ViewerContent message={message} photo={photo} onClose={onClose} />}
    </MediaOverlay>
  );
}

interface ViewerContentProps {
  message: MessageResponse;
  photo: MessagePhoto;
  onClose(): void;
}

function ViewerContent({ message, photo, onClose }: ViewerContentProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { formatDayLabel, formatTime } = useDateFormatter();
  const { imageProps, isFailed, retry } = usePhotoImage(message.groupId, photo.photoKey);

  return (
    <>
      <View accessible style={styles.header}>
        <Text variant="rowTitle" align="center" numberOfLines={1}>
          {message.senderName ?? t('common:deletedUser')}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {joinDetails([formatDayLabel(message.createdAt), formatTime(message.createdAt)])}
        </Text>
      </View>
      {isFailed ? (
        <ErrorState message={t('photo.loadFailed')} onRetry={retry} />
      ) : (
        <ZoomableView contentSize={photo} onDismiss={onClose}>
          <Image
            {...imageProps}
            accessible
            accessibilityLabel={t('photo.label')}
            // A bitmap decoded at the size of the view would blur when zoomed.
            allowDownscaling={false}
            pointerEvents="none"
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, justifyContent: 'center', paddingHorizontal: 64 },
});
