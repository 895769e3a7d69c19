import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { usePhotoComposer } from '../../../hooks/photo/usePhotoComposer';
import { useOnlineGuard } from '../../../hooks/request/useOnlineGuard';
import { sendAlbum } from '../../../services/chat/sendMessage';
import { useAppDispatch } from '../../../store/hooks';

interface AttachmentButtonProps {
  groupId: string;
  onSent(): void;
}

/** The attachment menu, and the photo composer that it leads to. */
export const AttachmentButton = memo(function AttachmentButton({
  groupId,
  onSent,
}: AttachmentButtonProps): ReactElement {
  const { t } = useTranslation(['chat', 'photos']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const composer = usePhotoComposer({
    title: t('photos:send'),
    submitLabel: t('composer.send'),
    onSubmit: (photos, caption) => {
      dispatch(sendAlbum(groupId, photos, caption));
      onSent();
    },
  });

  return (
    <>
      <IconButton
        icon={faPlus}
        label={t('composer.attach')}
        variant="accent"
        onPress={() => checkOnline() && setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('composer.attach')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: t('photos:take'), icon: faCamera, onPress: composer.openCamera },
          { label: t('photos:chooseFromLibrary'), icon: faImages, onPress: composer.openLibrary },
          {
            label: t('composer.startPoll'),
            icon: faSquarePollHorizontal,
            onPress: () => navigation.navigate('CreatePoll', { groupId }),
          },
        ]}
      />
      {composer.overlay}
    </>
  );
});
