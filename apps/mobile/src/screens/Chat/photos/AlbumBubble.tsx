import type { ReactElement } from 'react';

import { PhotoTile } from '../../../components/photo/PhotoTile';
import type { MessagePhoto } from '../../../services/api/generatedApi';
import { useLongPressProps } from '../rows/BubblePressable';
import { AlbumFrame, albumTileStyles } from './AlbumFrame';

interface AlbumBubbleProps {
  photos: MessagePhoto[];
  onPhotoPress(photoKey: string): void;
  onLongPress(): void;
}

export function AlbumBubble({ photos, onPhotoPress, onLongPress }: AlbumBubbleProps): ReactElement {
  const longPressProps = useLongPressProps(onLongPress);
  return (
    <AlbumFrame
      photos={photos}
      renderTile={(photo, index) => (
        <PhotoTile
          key={index}
          {...longPressProps}
          photo={photo}
          index={index}
          count={photos.length}
          onPress={() => onPhotoPress(photo.photoKey)}
          style={albumTileStyles.tile}
        />
      )}
    />
  );
}
