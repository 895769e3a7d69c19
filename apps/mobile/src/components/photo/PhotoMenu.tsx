import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroup } from '../../hooks/group/useGroup';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useReportSheet } from '../../hooks/safety/useReportSheet';
import type { GalleryPhotoResponse } from '../../services/api/generatedApi';
import {
  useDeletePhotoMutation,
  useDetachPhotoMutation,
  useSetCoverMutation,
} from '../../services/api/photosApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { IconButton } from '../IconButton';
import { ActionSheet, type SheetAction } from '../overlay/ActionSheet';
import { useConfirm } from '../overlay/DialogProvider';
import { useToast } from '../overlay/ToastProvider';
import { AttachSheet, type AttachRequest } from './AttachSheet';

interface PhotoMenuProps {
  groupId: string;
  photo: GalleryPhotoResponse;
}

/** The viewer's menu button, and what it can do with a photo. */
export function PhotoMenu({ groupId, photo }: PhotoMenuProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const userId = useAppSelector(selectUserId);
  const group = useGroup(groupId);
  const { listSafetyActions, reportSheet } = useReportSheet(groupId);
  const restaurant = useRestaurant(groupId, photo.restaurantId);
  const [setCover, coverState] = useSetCoverMutation();
  const [detachPhoto, detachmentState] = useDetachPhotoMutation();
  const [deletePhoto, deletionState] = useDeletePhotoMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [attachRequest, setAttachRequest] = useState<AttachRequest | null>(null);
  const { photoKey } = photo;

  function reportOutcome(request: { unwrap(): Promise<unknown> }, message: string): void {
    request.unwrap().then(() => showToast({ message }), showErrorToast);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('menu.deleteTitle'),
      message: t(photo.isInChat && restaurant ? 'menu.deleteFromBoth' : 'menu.deleteMessage'),
      confirmLabel: t('common:delete'),
      icon: faTrash,
      isDestructive: true,
    });
    if (isConfirmed) reportOutcome(deletePhoto({ groupId, photoKey }), t('menu.deleted'));
  }

  const actions: SheetAction[] = [];
  if (restaurant && restaurant.cover?.photoKey !== photoKey) {
    const arg = { groupId, restaurantId: restaurant.id, setCoverRequest: { photoKey } };
    const onPress = (): void => reportOutcome(setCover(arg), t('menu.coverChanged'));
    actions.push({ label: t('menu.setCover'), icon: faImage, onPress });
  }
  if (restaurant?.lastVisitedOn) {
    const onPress = (): void => setAttachRequest({ photoKeys: [photoKey], restaurant });
    actions.push({ label: t('menu.addToVisit'), icon: faCalendarCheck, onPress });
  }
  actions.push({
    label: t(restaurant ? 'menu.move' : 'attach.title'),
    icon: faUtensils,
    onPress: () => setAttachRequest({ photoKeys: [photoKey] }),
  });
  if (restaurant && photo.isInChat) {
    const arg = { groupId, restaurantId: restaurant.id, photoKey };
    const onPress = (): void => reportOutcome(detachPhoto(arg), t('menu.detached'));
    actions.push({ label: t('menu.detach'), icon: faLinkSlash, onPress });
  }
  const author = { id: photo.authorId, name: photo.authorName };
  actions.push(...listSafetyActions({ targetType: 'photo', targetId: photoKey }, author));
  if (photo.authorId === userId || group?.ownerId === userId) {
    const onPress = (): void => void confirmDeletion();
    actions.push({ label: t('menu.delete'), icon: faTrash, isDestructive: true, onPress });
  }

  return (
    <>
      <IconButton
        icon={faEllipsis}
        label={t('menu.title')}
        variant="onMedia"
        isLoading={coverState.isLoading || detachmentState.isLoading || deletionState.isLoading}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={t('menu.title')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      <AttachSheet
        groupId={groupId}
        request={attachRequest}
        onClose={() => setAttachRequest(null)}
      />
      {reportSheet}
    </>
  );
}
