import type { ReactElement } from 'react';

import { UploadTile } from '../../../components/photo/UploadTile';
import { useOnlineGuard } from '../../../hooks/request/useOnlineGuard';
import { retryAlbumPhoto } from '../../../services/chat/sendMessage';
import { useAppDispatch } from '../../../store/hooks';
import type { OutgoingMessage, OutgoingPhoto } from '../../../store/outboxSlice';
import { AlbumFrame, albumTileStyles } from './AlbumFrame';

interface OutgoingAlbumProps {
  outgoing: OutgoingMessage;
  photos: OutgoingPhoto[];
}

export function OutgoingAlbum({ outgoing, photos }: OutgoingAlbumProps): ReactElement {
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  return (
    <AlbumFrame
      photos={photos}
      renderTile={(photo) => (
        <UploadTile
          key={photo.id}
          photo={photo}
          isComplete={photo.photoKey !== null}
          isRemovable={photos.length > 1}
          onRetry={() => checkOnline() && void dispatch(retryAlbumPhoto(outgoing, photo.id))}
          style={albumTileStyles.tile}
        />
      )}
    />
  );
}
