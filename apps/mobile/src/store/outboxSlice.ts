import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalPhoto } from '../device/types';
import { clearGroupCache } from './clearGroupCache';

export interface OutgoingPhoto extends LocalPhoto {
  id: string;
  /** Set once the file is uploaded, so that a retry does not upload it again. */
  photoKey: string | null;
}

export type OutgoingContent =
  { kind: 'text'; text: string } | { kind: 'photo'; photos: OutgoingPhoto[]; caption: string };

export interface GalleryTarget {
  groupId: string;
  restaurantId: string;
  /** The date of one of the restaurant's visits. */
  visitedOn?: string;
}

/** A photo of this user that is not in its restaurant's gallery yet. */
export interface GalleryUpload extends GalleryTarget {
  photo: OutgoingPhoto;
  caption: string;
}

/** It holds no text, so that the deletion of the original leaves no copy on the device. */
export interface ReplyTarget {
  id: string;
  sequenceNumber: number;
}

/** A message of this user that is not in the cached chat yet. */
export interface OutgoingMessage {
  clientMessageId: string;
  groupId: string;
  createdAt: string;
  content: OutgoingContent;
  replyTo?: ReplyTarget;
  /** Set when the server has accepted the message. */
  sequenceNumber: number | null;
}

export interface OutboxState {
  messages: OutgoingMessage[];
  galleryUploads: GalleryUpload[];
}

type OutgoingChanges = Pick<OutgoingMessage, 'clientMessageId'> & Partial<OutgoingMessage>;

const initialState: OutboxState = { messages: [], galleryUploads: [] };

export function listOutgoingPhotos({ messages, galleryUploads }: OutboxState): OutgoingPhoto[] {
  return [
    ...messages.flatMap(({ content }) => (content.kind === 'photo' ? content.photos : [])),
    ...galleryUploads.map(({ photo }) => photo),
  ];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outgoingMessageAdded(state, { payload }: PayloadAction<OutgoingMessage>) {
      state.messages.push(payload);
    },
    outgoingMessageUpdated(state, { payload }: PayloadAction<OutgoingChanges>) {
      state.messages = state.messages.map((message) =>
        message.clientMessageId === payload.clientMessageId ? { ...message, ...payload } : message,
      );
    },
    outgoingMessageRemoved(state, { payload: clientMessageId }: PayloadAction<string>) {
      state.messages = state.messages.filter((item) => item.clientMessageId !== clientMessageId);
    },
    galleryUploadsAdded(state, { payload }: PayloadAction<GalleryUpload[]>) {
      state.galleryUploads.push(...payload);
    },
    photoKeyChanged(state, { payload }: PayloadAction<Pick<OutgoingPhoto, 'id' | 'photoKey'>>) {
      const photo = listOutgoingPhotos(state).find(({ id }) => id === payload.id);
      if (photo) photo.photoKey = payload.photoKey;
    },
    /** Removes a gallery upload, or one of the several photos of an album. */
    outgoingPhotoRemoved(state, { payload: photoId }: PayloadAction<string>) {
      state.galleryUploads = state.galleryUploads.filter(({ photo }) => photo.id !== photoId);
      for (const { content } of state.messages) {
        if (content.kind !== 'photo' || content.photos.length === 1) continue;
        content.photos = content.photos.filter(({ id }) => id !== photoId);
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clearGroupCache, (state, { payload: groupId }) => {
      state.messages = state.messages.filter((message) => message.groupId !== groupId);
      state.galleryUploads = state.galleryUploads.filter((upload) => upload.groupId !== groupId);
    }),
  selectors: {
    selectOutgoingMessages: createSelector(
      [(state: OutboxState) => state.messages, (_state: OutboxState, groupId: string) => groupId],
      (messages, groupId) => messages.filter((message) => message.groupId === groupId),
    ),
    selectOutgoingMessage: (state, clientMessageId: string) =>
      state.messages.find((message) => message.clientMessageId === clientMessageId),
    selectOutgoingPhoto: (state, photoId: string) =>
      listOutgoingPhotos(state).find(({ id }) => id === photoId),
    selectGalleryUploads: (state) => state.galleryUploads,
  },
});

export const {
  outgoingMessageAdded,
  outgoingMessageUpdated,
  outgoingMessageRemoved,
  galleryUploadsAdded,
  photoKeyChanged,
  outgoingPhotoRemoved,
} = outboxSlice.actions;
export const {
  selectOutgoingMessages,
  selectOutgoingMessage,
  selectOutgoingPhoto,
  selectGalleryUploads,
} = outboxSlice.selectors;
