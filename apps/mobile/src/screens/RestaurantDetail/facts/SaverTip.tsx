import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../components/overlay/DialogProvider';
import { MenuButton } from '../../../components/overlay/MenuButton';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { useIsBlocked } from '../../../hooks/safety/useIsBlocked';
import { useReportSheet } from '../../../hooks/safety/useReportSheet';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { TipSheet } from './TipSheet';
import { useUpdateFacts } from './useUpdateFacts';

/** Names the saver, with their tip. Unlike the private note, it has a face and no lock. */
export function SaverTip(props: GroupRestaurantProps): ReactElement | null {
  const { id, addedById, addedByName, canManage } = props.restaurant;
  const isBlocked = useIsBlocked();
  const tip = isBlocked(addedById) ? null : props.restaurant.tip;
  const { listSafetyActions, reportSheet } = useReportSheet(props.group.id);
  const { t } = useTranslation(['facts', 'restaurantDetail', 'common', 'safety']);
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

  const author = { id: addedById, name: addedByName };
  const actions = listSafetyActions({ targetType: 'tip', targetId: id }, author);
  if (canManage) {
    actions.push({
      label: t('tip.delete'),
      icon: faTrash,
      isDestructive: true,
      onPress: deleteTip,
    });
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
      {!isSaver && tip && <MenuButton label={t('safety:tip.options')} actions={actions} />}
      {reportSheet}
      <TipSheet {...sheetProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
