import { v4 as createUuid } from 'uuid';

import {
  selectIsSending,
  selectReplyTarget,
  selectSendAttempt,
  sendAttemptChanged,
  sendAttemptCleared,
  sendStarted,
} from '../../store/chatActivitySlice';
import {
  outgoingMessageAdded,
  outgoingMessageUpdated,
  photoKeyChanged,
  selectOutgoingMessage,
  selectOutgoingMessages,
  type OutgoingContent,
  type OutgoingMessage,
  type OutgoingPhoto,
} from '../../store/outboxSlice';
import type { AppThunk, RootState } from '../../store/types';
import { createTaskQueue, type EnqueueTask } from '../../utils/createTaskQueue';
import { toApiError, type ApiError } from '../api/apiError';
import type { MessageResponse } from '../api/generatedApi';
import { messagesApi } from '../api/messagesApi';
import { uploadPhoto } from '../photos/uploadPhoto';
import { receiveMessage } from './chatSync';

const UNTRACKED = { track: false };

const { endpoints } = messagesApi;

/** Each group sends one message at a time, so that its messages keep their order. */
const queuesByGroupId = new Map<string, EnqueueTask>();

export function sendText(groupId: string, text: string): AppThunk {
  return addOutgoingMessage(groupId, { kind: 'text', text: text.trim() });
}

export function sendAlbum(groupId: string, photos: OutgoingPhoto[], caption: string): AppThunk {
  return addOutgoingMessage(groupId, { kind: 'photo', photos, caption: caption.trim() });
}

function addOutgoingMessage(groupId: string, content: OutgoingContent): AppThunk {
  return (dispatch, getState) => {
    const replyTo = selectReplyTarget(getState(), groupId);
    const clientMessageId = createUuid();
    const createdAt = new Date().toISOString();
    dispatch(
      outgoingMessageAdded({
        clientMessageId,
        groupId,
        createdAt,
        content,
        replyTo,
        sequenceNumber: null,
      }),
    );
    void dispatch(attemptSend(clientMessageId));
  };
}

/** Makes one attempt. Only the user starts another, with the same `clientMessageId`. */
export function attemptSend(clientMessageId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const outgoing = selectOutgoingMessage(getState(), clientMessageId);
    if (!outgoing || selectIsSending(getState(), clientMessageId)) return;
    const { groupId, content } = outgoing;
    const precedingIds = selectOutgoingMessages(getState(), groupId)
      .map((message) => message.clientMessageId)
      .filter((id) => selectIsSending(getState(), id));
    const photoIds = selectPhotos(getState(), clientMessageId)
      .filter(({ id, photoKey }) => photoKey === null && !selectIsSending(getState(), id))
      .map(({ id }) => id);
    dispatch(sendStarted([clientMessageId, ...photoIds]));

    const message = await getGroupQueue(groupId)(async () => {
      // A sign-out, or leaving the group, empties the outbox.
      if (!selectOutgoingMessage(getState(), clientMessageId)) return null;
      try {
        const precedingError = findTransientError(getState(), precedingIds);
        if (precedingError) {
          for (const id of photoIds) dispatch(sendAttemptCleared(id));
          throw precedingError;
        }
        return await dispatch(
          content.kind === 'text'
            ? postText(outgoing, content.text)
            : postAlbum(outgoing, content.caption, photoIds),
        );
      } catch (error) {
        dispatch(reportFailure(clientMessageId, toApiError(error)));
        return null;
      }
    });
    if (message) await dispatch(confirmMessage(clientMessageId, message));
  };
}

/** Uploads one photo of an album again, and sends the album if that was its last missing one. */
export function retryAlbumPhoto(
  { groupId, clientMessageId }: OutgoingMessage,
  photoId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsSending(getState(), photoId)) return;
    dispatch(sendStarted([photoId]));
    const error = await dispatch(attemptPhotoUpload(groupId, photoId));
    if (error && !selectIsSending(getState(), clientMessageId)) {
      dispatch(reportFailure(clientMessageId, error));
    } else if (selectPhotos(getState(), clientMessageId).every(({ photoKey }) => photoKey)) {
      await dispatch(attemptSend(clientMessageId));
    }
  };
}

function selectPhotos(state: RootState, clientMessageId: string): OutgoingPhoto[] {
  const content = selectOutgoingMessage(state, clientMessageId)?.content;
  return content?.kind === 'photo' ? content.photos : [];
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
  { groupId, clientMessageId, replyTo }: OutgoingMessage,
  text: string,
): AppThunk<Promise<MessageResponse>> {
  const arg = { groupId, sendTextRequest: { clientMessageId, text, replyToId: replyTo?.id } };
  return (dispatch) => dispatch(endpoints.sendText.initiate(arg, UNTRACKED)).unwrap();
}

/** Resolves to the error of a failed upload. */
function attemptPhotoUpload(groupId: string, photoId: string): AppThunk<Promise<ApiError | null>> {
  return async (dispatch) => {
    const error = await dispatch(uploadPhoto(groupId, photoId)).then(() => null, toApiError);
    dispatch(sendAttemptCleared(photoId));
    return error;
  };
}

/** A failed upload does not stop the next. The album is posted once it is complete. */
function postAlbum(
  { groupId, clientMessageId, replyTo }: OutgoingMessage,
  caption: string,
  photoIds: string[],
): AppThunk<Promise<MessageResponse>> {
  return async (dispatch, getState) => {
    let uploadError: ApiError | null = null;
    for (const id of photoIds) {
      // Each further photo would take the whole timeout too.
      if (uploadError?.code === 'timeout') dispatch(sendAttemptCleared(id));
      else uploadError = (await dispatch(attemptPhotoUpload(groupId, id))) ?? uploadError;
    }
    const photos = selectPhotos(getState(), clientMessageId);
    const photoKeys = photos.flatMap(({ photoKey }) => photoKey ?? []);
    if (photoKeys.length === 0 || photoKeys.length < photos.length) {
      throw uploadError ?? new Error(`Album ${clientMessageId} has a photo without a photoKey.`);
    }

    const arg = {
      groupId,
      sendPhotoRequest: { clientMessageId, photoKeys, caption, replyToId: replyTo?.id },
    };
    try {
      return await dispatch(endpoints.sendPhoto.initiate(arg, UNTRACKED)).unwrap();
    } catch (error) {
      // The server deletes an unused upload after a day, so the next attempt uploads again.
      if (toApiError(error).code === 'photo_not_found') {
        for (const { id } of photos) dispatch(photoKeyChanged({ id, photoKey: null }));
      }
      throw error;
    }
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

function reportFailure(clientMessageId: string, error: ApiError): AppThunk {
  return (dispatch, getState) => {
    // The socket may have delivered the message before its request failed.
    if (!selectOutgoingMessage(getState(), clientMessageId)) return;
    dispatch(sendAttemptChanged({ id: clientMessageId, attempt: { status: 'failed', error } }));
  };
}
