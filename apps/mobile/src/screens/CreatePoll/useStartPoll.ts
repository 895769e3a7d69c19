import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useConfirm } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import { toApiError } from '../../services/api/apiError';
import type { CreatePollRequest } from '../../services/api/generatedApi';
import { useCreatePollMutation } from '../../services/api/pollsApi';
import { receiveMessage } from '../../services/chat/chatSync';
import { useAppDispatch } from '../../store/hooks';

type StartPoll = (values: Omit<CreatePollRequest, 'clientMessageId'>) => Promise<void>;

/** Returns a function that posts the poll and calls `openChat`, or rejects with the API's error. */
export function useStartPoll(groupId: string, openChat: () => void): StartPoll {
  const { t } = useTranslation(['poll', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [createPoll] = useCreatePollMutation();
  // One id for every attempt, so a retry after a lost response starts no second poll.
  const [clientMessageId, setClientMessageId] = useState(() => createUuid());

  async function reportFirstAttempt(): Promise<void> {
    // The user now knows of the first poll, so a further submission is meant as a second one.
    setClientMessageId(createUuid());
    const isConfirmed = await confirm({
      title: t('create.alreadyStarted.title'),
      message: t('create.alreadyStarted.message'),
      confirmLabel: t('create.alreadyStarted.open'),
      cancelLabel: t('common:keepEditing'),
      icon: faSquarePollHorizontal,
    });
    if (isConfirmed) openChat();
  }

  return async (values) => {
    const createPollRequest = { ...values, clientMessageId };
    const { data: message, error } = await createPoll({ groupId, createPollRequest });
    if (!message) {
      if (toApiError(error).code === 'poll_already_started') return reportFirstAttempt();
      throw error;
    }
    void dispatch(receiveMessage(message));
    openChat();
    showToast({ message: t('create.started') });
  };
}
