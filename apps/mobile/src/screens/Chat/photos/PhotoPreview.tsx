import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useToast } from '../../../components/overlay/ToastProvider';
import type { LocalPhoto } from '../../../device/types';
import { sendPhoto } from '../../../services/chat/sendMessage';
import { useAppDispatch } from '../../../store/hooks';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useOnlineGuard } from '../useOnlineGuard';

interface PhotoPreviewProps {
  groupId: string;
  photo: LocalPhoto;
  replaceLabel: string;
  onReplace(): void;
  onSent(): void;
}

export function PhotoPreview({
  groupId,
  photo,
  replaceLabel,
  onReplace,
  onSent,
}: PhotoPreviewProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const checkOnline = useOnlineGuard();
  const [isResizing, setIsResizing] = useState(false);

  function submitPhoto(): void {
    if (!checkOnline()) return;
    setIsResizing(true);
    dispatch(sendPhoto(groupId, photo)).then(onSent, () => {
      setIsResizing(false);
      showToast({ message: t('photo.readFailed'), tone: 'error' });
    });
  }

  return (
    <>
      <Image
        source={{ uri: photo.uri }}
        contentFit="contain"
        accessible
        accessibilityLabel={t('photo.label')}
        style={styles.fill}
      />
      <View style={styles.buttons}>
        <Button
          label={replaceLabel}
          variant="neutral"
          isDisabled={isResizing}
          onPress={onReplace}
          style={styles.fill}
        />
        <Button
          label={t('composer.send')}
          icon={faArrowUp}
          isLoading={isResizing}
          onPress={submitPhoto}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.md, padding: spacing.screen },
}));
