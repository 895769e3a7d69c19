import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingHeader } from '../../components/FloatingHeader';
import { CopySheet } from '../../components/restaurant/CopySheet';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';

export interface DetailMenuProps {
  isRemoving: boolean;
  onRemove(): void;
}

export function DetailHeader({
  group,
  restaurant,
  isOpaque,
  isRemoving,
  onRemove,
}: GroupRestaurantProps & DetailMenuProps & { isOpaque: boolean }): ReactElement {
  const { t } = useTranslation(['common', 'imports']);
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);

  function openEditor(): void {
    navigation.navigate('EditRestaurant', { groupId: group.id, restaurantId: restaurant.id });
  }

  const editAction = { label: t('edit'), icon: faPen, onPress: openEditor };
  const copyAction = {
    label: t('imports:copy.title'),
    icon: faCopy,
    onPress: () => setIsCopying(true),
  };
  const removeAction = {
    label: t('remove'),
    icon: faTrash,
    isDestructive: true,
    onPress: onRemove,
  };

  return (
    <>
      <FloatingHeader
        title={restaurant.name}
        isOpaque={isOpaque}
        hasPhoto={Boolean(restaurant.cover)}
        actions={restaurant.canManage ? [editAction, copyAction, removeAction] : [copyAction]}
        isLoading={isRemoving}
      />
      <CopySheet
        isVisible={isCopying}
        onClose={() => setIsCopying(false)}
        source={group}
        restaurantIds={[restaurant.id]}
        onCopied={() => setIsCopying(false)}
      />
    </>
  );
}
