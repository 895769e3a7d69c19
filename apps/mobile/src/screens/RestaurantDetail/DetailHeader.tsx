import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import { CopySheet } from '../../components/restaurant/CopySheet';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createThemedStyles } from '../../theme/createThemedStyles';

export interface DetailMenuProps {
  isRemoving: boolean;
  onRemove(): void;
}

/** Floats over the map, and becomes a titled bar while `isOpaque`. */
export function DetailHeader({
  group,
  restaurant,
  isOpaque,
  isRemoving,
  onRemove,
}: GroupRestaurantProps & DetailMenuProps & { isOpaque: boolean }): ReactElement {
  const { t } = useTranslation(['common', 'imports']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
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
    <View style={[styles.header, isOpaque && styles.opaque, { paddingTop: insets.top }]}>
      <ScreenHeader
        title={isOpaque ? restaurant.name : undefined}
        tone={isOpaque ? 'default' : 'floating'}
        onBack={navigation.goBack}
        right={
          <IconButton
            icon={faEllipsis}
            label={t('more')}
            variant={isOpaque ? 'neutral' : 'floating'}
            isLoading={isRemoving}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={restaurant.name}
        actions={restaurant.canManage ? [editAction, copyAction, removeAction] : [copyAction]}
      />
      <CopySheet
        isVisible={isCopying}
        onClose={() => setIsCopying(false)}
        source={group}
        restaurantIds={[restaurant.id]}
        onCopied={() => setIsCopying(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: {
    backgroundColor: colors.background,
    borderBottomColor: colors.separator,
    borderBottomWidth: 1,
    pointerEvents: 'auto',
  },
}));
