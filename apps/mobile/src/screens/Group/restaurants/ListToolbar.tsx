import { faArrowDownWideShort } from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';
import { faList } from '@fortawesome/free-solid-svg-icons/faList';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '../../../components/form/SearchField';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useDevice } from '../../../device/DeviceContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SORT_ORDERS, type SortOrder } from '../../../utils/sortRestaurants';

interface ListToolbarProps {
  restaurantCount: number;
  query: string;
  onQueryChange(query: string): void;
  sortOrder: SortOrder;
  onSortOrderChange(sortOrder: SortOrder): void;
  isMapVisible: boolean;
  onMapToggle(): void;
}

export function ListToolbar({
  restaurantCount,
  query,
  onQueryChange,
  sortOrder,
  onSortOrderChange,
  isMapVisible,
  onMapToggle,
}: ListToolbarProps): ReactElement {
  const { t } = useTranslation('restaurants');
  const styles = useStyles();
  const { map } = useDevice();
  const [isSortMenuVisible, setIsSortMenuVisible] = useState(false);

  return (
    <View style={styles.toolbar}>
      <SearchField
        value={query}
        onChangeText={onQueryChange}
        label={t('search.label')}
        placeholder={t('search.placeholder', { count: restaurantCount })}
        style={styles.search}
      />
      {!isMapVisible && (
        <IconButton
          icon={faArrowDownWideShort}
          label={t('sort.title')}
          variant="accent"
          shape="square"
          onPress={() => setIsSortMenuVisible(true)}
        />
      )}
      {map.isAvailable && (
        <IconButton
          icon={isMapVisible ? faList : faMap}
          label={t(isMapVisible ? 'map.showList' : 'map.show')}
          variant="accent"
          shape="square"
          onPress={onMapToggle}
        />
      )}
      <ActionSheet
        isVisible={isSortMenuVisible}
        onClose={() => setIsSortMenuVisible(false)}
        title={t('sort.title')}
        actions={SORT_ORDERS.map((option) => ({
          label: t(`sort.${option}`),
          isSelected: option === sortOrder,
          onPress: () => onSortOrderChange(option),
        }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  search: { flex: 1 },
}));
