import type { MigrationManifest, PersistedState } from 'redux-persist';

import type { LocalPhoto } from '../device/types';
import type { OutgoingMessage } from './outboxSlice';

interface SinglePhotoMessage extends Omit<OutgoingMessage, 'content'> {
  content:
    { kind: 'text'; text: string } | { kind: 'photo'; photo: LocalPhoto; photoKey: string | null };
}

function convertToAlbum({ content, ...message }: SinglePhotoMessage): OutgoingMessage {
  if (content.kind === 'text') return { ...message, content };
  const photo = {
    ...content.photo,
    id: `${message.clientMessageId}/0`,
    photoKey: content.photoKey,
  };
  return { ...message, content: { kind: 'photo', photos: [photo], caption: '' } };
}

/** By the version that each one produces. */
export const OUTBOX_MIGRATIONS: MigrationManifest = {
  1: (state) => {
    const { messages } = state as PersistedState & { messages: SinglePhotoMessage[] };
    return state && { ...state, messages: messages.map(convertToAlbum) };
  },
};
