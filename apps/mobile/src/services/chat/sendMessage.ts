import { v4 as createUuid } from 'uuid';

import type { LocalPhoto, ResizeOptions } from '../../device/types';
import {
  photoUploaded,
  selectSendAttempt,
  sendAttemptChanged,
} from '../../store/chatActivitySlice';
import {
  outgoingMessageAdded,
  outgoingMessageUpdated,
  selectOutgoingMessage,
  selectOutgoingMessages,
  type OutgoingContent,
  type OutgoingMessage,
} from '../../store/outboxSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { AppThunk, RootState } from '../../store/types';
import { createTaskQueue, type EnqueueTask } from '../../utils/createTaskQueue';
import { toApiError, type ApiError } from '../api/apiError';
import type { MessageResponse } from '../api/generatedApi';
import { messagesApi } from '../api/messagesApi';
import { receiveMessage } from './chatSync';

const PHOTO_FORMAT: ResizeOptions = { maxSidePixels: 1600, jpegQuality: 0.7 };
const UNTRACKED = { track: false };

const { endpoints } = messagesApi;

/** Each group sends one message at a time, so that its messages keep their order. */
const queuesByGroupId = new Map<string, EnqueueTask>();

export function sendText(groupId: string, text: string): AppThunk {
  return addOutgoingMessage(groupId, { kind: 'text', text: text.trim() });
}

/** Resolves once the photo is in the outbox. Rejects if the device cannot read the file. */
export function sendPhoto(groupId: string, original: LocalPhoto): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    const photo = await device.photos.resizePhoto(original, PHOTO_FORMAT);
    // The outbox is persisted, so after a sign-out the next account would inherit the photo.
    if (selectUserId(getState()) !== userId) return;
    dispatch(addOutgoingMessage(groupId, { kind: 'photo', photo, photoKey: null }));
  };
}

function addOutgoingMessage(groupId: string, content: OutgoingContent): AppThunk {
  return (dispatch) => {
    const clientMessageId = createUuid();
    const createdAt = new Date().toISOString();
    dispatch(
      outgoingMessageAdded({ clientMessageId, groupId, createdAt, content, sequenceNumber: null }),
    );
    void dispatch(attemptSend(clientMessageId));
  };
}

/** Makes one attempt. Only the user starts another, with the same `clientMessageId`. */
export function attemptSend(clientMessageId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const outgoing = selectOutgoingMessage(getState(), clientMessageId);
    if (!outgoing || selectSendAttempt(getState(), clientMessageId)?.status === 'sending') return;
    const { groupId, content } = outgoing;
    const precedingIds = selectOutgoingMessages(getState(), groupId)
      .map((message) => message.clientMessageId)
      .filter((id) => selectSendAttempt(getState(), id)?.status === 'sending');
    dispatch(reportProgress(clientMessageId, 0));

    const message = await getGroupQueue(groupId)(async () => {
      // A sign-out, or leaving the group, empties the outbox.
      if (!selectOutgoingMessage(getState(), clientMessageId)) return null;
      try {
        const precedingError = findTransientError(getState(), precedingIds);
        if (precedingError) throw precedingError;
        return await dispatch(
          content.kind === 'text' ? postText(outgoing, content.text) : postPhoto(outgoing, content),
        );
      } catch (error) {
        dispatch(reportFailure(clientMessageId, toApiError(error)));
        return null;
      }
    });
    if (message) await dispatch(confirmMessage(clientMessageId, message));
  };
}

function getGroupQueue(groupId: string): EnqueueTask {
  const enqueueTask = queuesByGroupId.get(groupId) ?? createTaskQueue();
  queuesByGroupId.set(groupId, enqueueTask);
  return enqueueTask;
}

/** A network or server error also fails the waiting messages, so that retries keep the order. */
function findTransientError(state: RootState, clientMessageIds: string[]): ApiError | undefined {
  return clientMessageIds
    .map((id) => selectSendAttempt(state, id))
    .flatMap((attempt) => (attempt?.status === 'failed' ? [attempt.error] : []))
    .find(({ status }) => status === null || status >= 500);
}

function postText(
  { groupId, clientMessageId }: OutgoingMessage,
  text: string,
): AppThunk<Promise<MessageResponse>> {
  const arg = { groupId, sendTextRequest: { clientMessageId, text } };
  return (dispatch) => dispatch(endpoints.sendText.initiate(arg, UNTRACKED)).unwrap();
}

function postPhoto(
  outgoing: OutgoingMessage,
  content: Extract<OutgoingContent, { kind: 'photo' }>,
): AppThunk<Promise<MessageResponse>> {
  return async (dispatch) => {
    const { groupId, clientMessageId } = outgoing;
    const storePhotoKey = (photoKey: string | null): unknown =>
      dispatch(outgoingMessageUpdated({ clientMessageId, content: { ...content, photoKey } }));

    const photoKey = content.photoKey ?? (await dispatch(uploadPhoto(outgoing, content.photo)));
    storePhotoKey(photoKey);
    const arg = { groupId, sendPhotoRequest: { clientMessageId, photoKey } };
    try {
      return await dispatch(endpoints.sendPhoto.initiate(arg, UNTRACKED)).unwrap();
    } catch (error) {
      // The server deletes an unused upload after a day, so the next attempt uploads again.
      if (toApiError(error).code === 'photo_not_found') storePhotoKey(null);
      throw error;
    }
  };
}

function uploadPhoto(
  { groupId, clientMessageId }: OutgoingMessage,
  photo: LocalPhoto,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { device }) => {
    const file = { uri: photo.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
    const formData = await device.files.createFormData('file', file);
    const onProgress = (progress: number): void =>
      dispatch(reportProgress(clientMessageId, progress));
    const { photoKey } = await dispatch(
      endpoints.uploadPhotoFile.initiate({ groupId, formData, onProgress }, UNTRACKED),
    ).unwrap();
    dispatch(photoUploaded({ photoKey, uri: photo.uri }));
    return photoKey;
  };
}

/** The outgoing row stays until the cached chat reaches `message`, also across a gap. */
function confirmMessage(
  clientMessageId: string,
  message: MessageResponse,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(outgoingMessageUpdated({ clientMessageId, sequenceNumber: message.sequenceNumber }));
    await dispatch(receiveMessage(message));
  };
}

function reportProgress(clientMessageId: string, uploadProgress: number): AppThunk {
  return (dispatch) => {
    dispatch(
      sendAttemptChanged({ clientMessageId, attempt: { status: 'sending', uploadProgress } }),
    );
  };
}

function reportFailure(clientMessageId: string, error: ApiError): AppThunk {
  return (dispatch, getState) => {
    // The socket may have delivered the message before its request failed.
    if (!selectOutgoingMessage(getState(), clientMessageId)) return;
    dispatch(sendAttemptChanged({ clientMessageId, attempt: { status: 'failed', error } }));
  };
}
