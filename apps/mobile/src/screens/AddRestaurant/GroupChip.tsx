import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import type { GroupResponse } from '../../services/api/generatedApi';
import { selectGroups } from '../../services/api/groupsApi';
import { useAppSelector } from '../../store/hooks';

interface GroupChipProps {
  group: GroupResponse;
  onChange(groupId: string): void;
}

/** Chooses the group that shared text is saved to. A user with one group has no choice to make. */
export function GroupChip({ group, onChange }: GroupChipProps): ReactElement | null {
  const { t } = useTranslation('addRestaurant');
  const groups = useAppSelector(selectGroups) ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (groups.length < 2) return null;

  return (
    <View style={styles.row}>
      <Chip
        label={group.name}
        accessibilityLabel={t('shared.changeGroup', { group: group.name })}
        icon={faUserGroup}
        trailingIcon={faChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('shared.chooseGroup')}
        actions={groups.map(({ id, name }) => ({
          label: name,
          isSelected: id === group.id,
          onPress: () => onChange(id),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
