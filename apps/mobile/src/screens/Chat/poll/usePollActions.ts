import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/overlay/DialogProvider';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import type { PollOptionResponse, PollResponse } from '../../../services/api/generatedApi';
import {
  useClosePollMutation,
  useSetVetoMutation,
  useSetVotesMutation,
} from '../../../services/api/pollsApi';
import { waitForSync } from '../../../services/feed/syncGroup';
import { useAppDispatch } from '../../../store/hooks';
import { createTaskQueue } from '../../../utils/createTaskQueue';
import { getFullName } from '../../../utils/restaurantName';
import { toggleItem } from '../../../utils/toggleItem';
import { applyOwnVotes, getOwnVoteIds } from './ownVotes';

interface PollActions {
  /** Includes the votes that the server has not confirmed yet. */
  poll: PollResponse;
  /** The option whose veto is being set or withdrawn. */
  pendingVetoId: string | null;
  isClosing: boolean;
  toggleVote(restaurantId: string): void;
  toggleVeto(option: PollOptionResponse): void;
  closePoll(): void;
}

/**
 * Unconfirmed votes stay out of the cache, so a refetch cannot undo them and a failure needs no
 * rollback. Requests run one at a time, so the server applies them in the order of the taps.
 */
export function usePollActions(groupId: string, cachedPoll: PollResponse): PollActions {
  const { t } = useTranslation('poll');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [setVotes] = useSetVotesMutation();
  const [setVeto] = useSetVetoMutation();
  const [requestClose] = useClosePollMutation();
  const [enqueueTask] = useState(createTaskQueue);
  const [pendingVoteIds, setPendingVoteIds] = useState<string[] | null>(null);
  const [pendingVetoId, setPendingVetoId] = useState<string | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  // Unlike `pendingVoteIds`, it is current for a second tap before the next render.
  const latestVoteIds = useRef<string[] | null>(null);
  const arg = { groupId, pollId: cachedPoll.id };

  /** Resolves once the cached poll shows the request's result. */
  const waitForResult = (request: { unwrap(): Promise<PollResponse> }): Promise<void> =>
    request.unwrap().then(() => dispatch(waitForSync(groupId)));

  function updatePendingVotes(voteIds: string[] | null): void {
    latestVoteIds.current = voteIds;
    setPendingVoteIds(voteIds);
  }

  function toggleVote(restaurantId: string): void {
    const voteIds = toggleItem(latestVoteIds.current ?? getOwnVoteIds(cachedPoll), restaurantId);
    // A request holds all of the user's votes, so a later one supersedes this one and its error.
    const isLatest = (): boolean => latestVoteIds.current === voteIds;
    updatePendingVotes(voteIds);
    void enqueueTask(async () => {
      if (!isLatest()) return;
      try {
        await waitForResult(setVotes({ ...arg, setVotesRequest: { restaurantIds: voteIds } }));
      } catch (error) {
        if (isLatest()) showErrorToast(error);
      }
      if (isLatest()) updatePendingVotes(null);
    });
  }

  function toggleVeto({ restaurant, hasOwnVeto }: PollOptionResponse): void {
    if (pendingVetoId !== null) return;
    const isMove = cachedPoll.options.some((option) => option.hasOwnVeto);
    const message = t(isMove ? 'veto.moved' : 'veto.done', { name: getFullName(restaurant) });
    const setVetoRequest = { restaurantId: hasOwnVeto ? null : restaurant.id };
    setPendingVetoId(restaurant.id);
    void enqueueTask(async () => {
      await waitForResult(setVeto({ ...arg, setVetoRequest }));
      if (!hasOwnVeto) showToast({ message });
    })
      .catch(showErrorToast)
      .finally(() => setPendingVetoId(null));
  }

  async function closePoll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('close.title'),
      message: t('close.message'),
      confirmLabel: t('close.action'),
      icon: faSquarePollHorizontal,
    });
    if (!isConfirmed) return;
    setIsClosing(true);
    await enqueueTask(() => waitForResult(requestClose(arg))).catch(showErrorToast);
    setIsClosing(false);
  }

  const poll = pendingVoteIds ? applyOwnVotes(cachedPoll, pendingVoteIds) : cachedPoll;
  return { poll, pendingVetoId, isClosing, toggleVote, toggleVeto, closePoll };
}
