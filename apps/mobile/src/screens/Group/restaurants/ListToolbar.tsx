import { faList } from '@fortawesome/free-solid-svg-icons/faList';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterSheet } from '../../../components/filter/FilterSheet';
import { OptionChips } from '../../../components/filter/OptionChips';
import { SearchField } from '../../../components/form/SearchField';
import { IconButton } from '../../../components/IconButton';
import { useDevice } from '../../../device/DeviceContext';
import type { FilterControls } from '../../../hooks/filter/useFilterResult';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { countCriteria } from '../../../utils/filters/criteria';
import { SORT_ORDERS, type SortOrder } from '../../../utils/sortRestaurants';

interface ListToolbarProps {
  controls: FilterControls;
  sortOrder: SortOrder;
  onSortOrderChange(sortOrder: SortOrder): void;
  isMapVisible: boolean;
  onMapToggle(): void;
}

export function ListToolbar({
  controls,
  sortOrder,
  onSortOrderChange,
  isMapVisible,
  onMapToggle,
}: ListToolbarProps): ReactElement {
  const { t } = useTranslation(['restaurants', 'filters']);
  const styles = useStyles();
  const { map } = useDevice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeCount = countCriteria(controls.filter);

  return (
    <View style={styles.toolbar}>
      <SearchField
        value={controls.filter.searchText}
        onChangeText={(searchText) => controls.updateFilter({ searchText })}
        label={t('search.label')}
        placeholder={t('search.placeholder', { count: controls.matches.length })}
        style={styles.search}
      />
      <IconButton
        icon={faSliders}
        label={activeCount > 0 ? t('filters:openActive', { activeCount }) : t('filters:title')}
        variant={activeCount > 0 ? 'primary' : 'accent'}
        shape="square"
        onPress={() => setIsSheetVisible(true)}
      />
      {map.isAvailable && (
        <IconButton
          icon={isMapVisible ? faList : faMap}
          label={t(isMapVisible ? 'map.showList' : 'map.show')}
          variant="accent"
          shape="square"
          onPress={onMapToggle}
        />
      )}
      <FilterSheet
        controls={controls}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {!isMapVisible && (
          <OptionChips
            title={t('sort.title')}
            options={SORT_ORDERS}
            selectedOptions={[sortOrder]}
            getLabel={(option) => t(`sort.${option}`)}
            onToggle={onSortOrderChange}
          />
        )}
      </FilterSheet>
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
