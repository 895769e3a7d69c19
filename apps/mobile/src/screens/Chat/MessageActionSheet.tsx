import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/overlay/ActionSheet';
import { useConfirm } from '../../components/overlay/DialogProvider';
import { AttachSheet, type AttachRequest } from '../../components/photo/AttachSheet';
import { useCopyText } from '../../hooks/device/useCopyText';
import { useGroup } from '../../hooks/group/useGroup';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useReportSheet } from '../../hooks/safety/useReportSheet';
import type { MessageResponse } from '../../services/api/generatedApi';
import { useDeleteMessageMutation } from '../../services/api/messagesApi';
import { replyStarted } from '../../store/chatActivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { ReactionPicker } from './reactions/ReactionPicker';
import { splitLinks } from './rows/links';
import type { ActionTarget } from './rows/MessageRow';

interface MessageActionSheetProps {
  groupId: string;
  target: ActionTarget | null;
  onOpenLink(url: string): void;
  onClose(): void;
}

export function MessageActionSheet({
  groupId,
  target,
  onOpenLink,
  onClose,
}: MessageActionSheetProps): ReactElement {
  const { t } = useTranslation(['chat', 'common', 'photos']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const showErrorToast = useErrorToast();
  const userId = useAppSelector(selectUserId);
  const group = useGroup(groupId);
  const { listSafetyActions, reportSheet } = useReportSheet(groupId);
  const [sendDeletion] = useDeleteMessageMutation();
  const [attachRequest, setAttachRequest] = useState<AttachRequest | null>(null);

  async function deleteMessage(deleted: MessageResponse): Promise<void> {
    const isInGallery =
      deleted.kind === 'photo' && deleted.photos?.some(({ restaurantId }) => restaurantId);
    const isConfirmed = await confirm({
      title: t('message.deleteTitle'),
      message: t(isInGallery ? 'photos:menu.deleteFromBoth' : 'message.deleteMessage'),
      confirmLabel: t('common:delete'),
      icon: faTrash,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendDeletion({ groupId, messageId: deleted.id }).unwrap();
  }

  const { text, message } = target ?? {};
  const actions: SheetAction[] = [];
  if (message) {
    const replyTarget = { id: message.id, sequenceNumber: message.sequenceNumber };
    const onPress = (): void => void dispatch(replyStarted({ groupId, target: replyTarget }));
    actions.push({ label: t('reply.action'), icon: faReply, onPress });
  }
  if (text) {
    actions.push({ label: t('common:copy'), icon: faCopy, onPress: () => copyText(text) });
    // A screen reader treats the bubble as one element, and reaches its link here.
    const url = splitLinks(text).find((segment) => segment.url)?.url;
    if (url) {
      const icon = faArrowUpRightFromSquare;
      actions.push({ label: t('message.openLink'), icon, onPress: () => onOpenLink(url) });
    }
  }
  if (message?.kind === 'photo' && message.photos) {
    const photoKeys = message.photos.map(({ photoKey }) => photoKey);
    const onPress = (): void => setAttachRequest({ photoKeys });
    actions.push({ label: t('photos:attach.title'), icon: faUtensils, onPress });
  }
  if (message) {
    const author = { id: message.senderId, name: message.senderName };
    actions.push(...listSafetyActions({ targetType: 'message', targetId: message.id }, author));
  }
  if (message && (message.senderId === userId || group?.ownerId === userId)) {
    const onPress = (): void => void deleteMessage(message).catch(showErrorToast);
    actions.push({ label: t('common:delete'), icon: faTrash, isDestructive: true, onPress });
  }

  return (
    <>
      <ActionSheet
        isVisible={actions.length > 0}
        title={t(text || message?.kind === 'text' ? 'message.actions' : 'photos:photo')}
        actions={actions}
        onClose={onClose}
      >
        {message && <ReactionPicker message={message} onPicked={onClose} />}
      </ActionSheet>
      <AttachSheet
        groupId={groupId}
        request={attachRequest}
        onClose={() => setAttachRequest(null)}
      />
      {reportSheet}
    </>
  );
}
