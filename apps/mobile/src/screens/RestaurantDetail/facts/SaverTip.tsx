import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../components/overlay/DialogProvider';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { TipSheet } from './TipSheet';
import { useUpdateFacts } from './useUpdateFacts';

/** Names the saver, with their tip. Unlike the private note, it has a face and no lock. */
export function SaverTip(props: GroupRestaurantProps): ReactElement | null {
  const { addedById, addedByName, canManage, tip } = props.restaurant;
  const { t } = useTranslation(['facts', 'restaurantDetail', 'common']);
  const styles = useStyles();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const isSaver = useAppSelector(selectUserId) === addedById;
  const [isEditing, setIsEditing] = useState(false);
  const sheetProps = { ...props, isVisible: isEditing, onClose: () => setIsEditing(false) };
  const updateFacts = useUpdateFacts(sheetProps);
  if (!addedByName && !tip) return null;

  const name = addedByName ?? t('common:deletedUser');
  const openEditor = (): void => setIsEditing(true);

  async function deleteTip(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tip.deleteTitle'),
      message: tip ?? undefined,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await updateFacts({ tip: null }).catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      <Avatar id={addedById} name={name} size={32} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {isSaver ? t('restaurantDetail:savedByYou') : t('restaurantDetail:savedBy', { name })}
        </Text>
        {tip && (
          <Text variant="bodySmall" selectable>
            {tip}
          </Text>
        )}
      </View>
      {isSaver && !tip && (
        <Button label={t('tip.add')} variant="text" size="small" onPress={openEditor} />
      )}
      {isSaver && tip && (
        <IconButton icon={faPen} label={t('tip.edit')} variant="plain" onPress={openEditor} />
      )}
      {!isSaver && canManage && tip && (
        <IconButton
          icon={faTrash}
          label={t('tip.delete')}
          variant="plain"
          onPress={() => void deleteTip()}
        />
      )}
      <TipSheet {...sheetProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
