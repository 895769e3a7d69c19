import type { ReactElement } from 'react';

import { PhotoViewer } from '../../../components/photo/PhotoViewer';
import type { GalleryPhotoResponse, MessageResponse } from '../../../services/api/generatedApi';

interface ChatPhotoViewerProps {
  groupId: string;
  message: MessageResponse | undefined;
  initialKey: string | null;
  onClose(): void;
}

function listMessagePhotos(message: MessageResponse | undefined): GalleryPhotoResponse[] {
  if (message?.kind !== 'photo') return [];
  return (message.photos ?? []).map((photo) => ({
    ...photo,
    caption: message.text,
    authorId: message.senderId,
    authorName: message.senderName,
    createdAt: message.createdAt,
    visitedOn: null,
    isInChat: true,
  }));
}

export function ChatPhotoViewer({ message, ...props }: ChatPhotoViewerProps): ReactElement {
  return <PhotoViewer photos={listMessagePhotos(message)} {...props} />;
}
