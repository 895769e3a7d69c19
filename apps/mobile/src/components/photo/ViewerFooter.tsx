import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import { usePhotoImage } from '../../hooks/photo/usePhotoImage';
import { useOnlineGuard } from '../../hooks/request/useOnlineGuard';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { GalleryPhotoResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useToast } from '../overlay/ToastProvider';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

interface ViewerFooterProps {
  groupId: string;
  photo: GalleryPhotoResponse;
  index: number;
  count: number;
  onIndexChange(index: number): void;
}

export function ViewerFooter({
  groupId,
  photo,
  index,
  count,
  onIndexChange,
}: ViewerFooterProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const { photos: adapter, linking } = useDevice();
  const showToast = useToast();
  const checkOnline = useOnlineGuard();
  const { formatShortDate } = useDateFormatter();
  const restaurant = useRestaurant(groupId, photo.restaurantId);
  const { url, retry } = usePhotoImage(photo, 'full');
  const [runningAction, setRunningAction] = useState<'save' | 'share' | null>(null);

  async function savePhoto(photoUrl: string): Promise<void> {
    if (await adapter.saveToLibrary(photoUrl)) return showToast({ message: t('viewer.saved') });
    showToast({
      message: t('viewer.saveDenied'),
      tone: 'error',
      action: { label: t('common:openSettings'), onPress: () => void linking.openSettings() },
    });
  }

  function runAction(action: 'save' | 'share'): void {
    if (!checkOnline()) return;
    const reportFailure = (): void => {
      showToast({ message: t(`viewer.${action}Failed`), tone: 'error' });
      // The signature may have expired.
      retry();
    };
    if (!url) return reportFailure();
    setRunningAction(action);
    void (action === 'save' ? savePhoto(url) : adapter.sharePhoto(url))
      .catch(reportFailure)
      .finally(() => setRunningAction(null));
  }

  const renderStep = (step: 1 | -1): ReactElement => {
    const isDisabled = index + step < 0 || index + step >= count;
    return (
      <PressableArea
        label={t(step === 1 ? 'viewer.next' : 'viewer.previous')}
        isRepeatable
        isDisabled={isDisabled}
        onPress={() => onIndexChange(index + step)}
        style={styles.step}
      >
        <Icon
          icon={step === 1 ? faChevronRight : faChevronLeft}
          color={isDisabled ? 'border' : 'text'}
        />
      </PressableArea>
    );
  };

  return (
    <View style={styles.footer}>
      <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
        {restaurant && (
          <View style={styles.row}>
            <Icon icon={faLocationDot} size={12} color="textSecondary" />
            <Text
              variant="captionStrong"
              color="textSecondary"
              numberOfLines={1}
              style={styles.place}
            >
              {joinDetails([
                restaurant.name,
                photo.visitedOn && t('viewer.visit', { date: formatShortDate(photo.visitedOn) }),
                restaurant.cover?.photoKey === photo.photoKey && t('cover'),
              ])}
            </Text>
          </View>
        )}
        {photo.caption && <Text>{photo.caption}</Text>}
      </ScrollView>
      <View style={styles.toolbar}>
        <IconButton
          icon={faArrowUpFromBracket}
          label={t('common:share')}
          isLoading={runningAction === 'share'}
          onPress={() => runAction('share')}
        />
        {count > 1 && (
          <View style={styles.row}>
            {renderStep(-1)}
            <Text variant="label" aria-live="polite">
              {t('viewer.position', { position: index + 1, total: count })}
            </Text>
            {renderStep(1)}
          </View>
        )}
        {adapter.canSaveToLibrary ? (
          <IconButton
            icon={faDownload}
            label={t('viewer.save')}
            isLoading={runningAction === 'save'}
            onPress={() => runAction('save')}
          />
        ) : (
          <View style={styles.step} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing.sm, paddingVertical: spacing.sm },
  // The minimum keeps the photo still between pages with and without a caption.
  details: { flexGrow: 0, maxHeight: 132 },
  detailsContent: {
    minHeight: 44,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  place: { flexShrink: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  step: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
