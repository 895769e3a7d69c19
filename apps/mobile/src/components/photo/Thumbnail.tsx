import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoImage, type RemotePhoto } from '../../hooks/photo/usePhotoImage';
import type { PhotoSize } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ThumbnailProps {
  photo: RemotePhoto;
  /** `full` is for one picture as wide as the screen, and never for a list. */
  size?: PhotoSize;
  /** Gives the dimensions and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A decorative, cropped photo. Its blurred placeholder stays if the download fails. */
export const Thumbnail = memo(function Thumbnail({
  photo,
  size = 'thumbnail',
  style,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { imageProps } = usePhotoImage(photo, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image {...imageProps} style={StyleSheet.absoluteFill} />
      {size === 'full' && <FullImage photo={photo} />}
    </View>
  );
});

/** Lies over the thumbnail, which a list has usually cached. */
function FullImage({ photo }: { photo: RemotePhoto }): ReactElement {
  const { imageProps } = usePhotoImage(photo, 'full');
  return <Image {...imageProps} placeholder={null} style={StyleSheet.absoluteFill} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.surface },
}));
