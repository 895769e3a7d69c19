import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCanArrowUp } from '@fortawesome/free-solid-svg-icons/faTrashCanArrowUp';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useExportList } from './useExportList';

interface ListActionBarProps {
  group: GroupResponse;
  onAdd(): void;
}

/** Lies below the list, because a floating button would cover a row's rating and distance. */
export function ListActionBar({ group, onAdd }: ListActionBarProps): ReactElement {
  const { t } = useTranslation(['imports', 'history', 'restaurants']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { exportList, isExporting } = useExportList(group);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const params = { groupId: group.id };

  return (
    <View style={[styles.bar, { marginBottom: insets.bottom }]}>
      <Button
        icon={faPlus}
        label={t('restaurants:addRestaurant')}
        size="medium"
        onPress={onAdd}
        style={styles.addButton}
      />
      <IconButton
        icon={faClockRotateLeft}
        label={t('history:title')}
        variant="accent"
        onPress={() => navigation.navigate('History', params)}
      />
      <IconButton
        icon={faEllipsis}
        label={t('menu')}
        isLoading={isExporting}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('menu')}
        message={t('export.hint')}
        actions={[
          {
            label: t('open'),
            icon: faFileImport,
            onPress: () => navigation.navigate('ImportPlaces', params),
          },
          { label: t('export.csv'), icon: faFileCsv, onPress: () => void exportList('csv') },
          { label: t('export.kml'), icon: faMap, onPress: () => void exportList('kml') },
          {
            label: t('copy.title'),
            icon: faCopy,
            onPress: () => navigation.navigate('CopyRestaurants', params),
          },
          {
            label: t('restaurants:removed.title'),
            icon: faTrashCanArrowUp,
            onPress: () => navigation.navigate('RemovedRestaurants', params),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  addButton: { flex: 1 },
}));
