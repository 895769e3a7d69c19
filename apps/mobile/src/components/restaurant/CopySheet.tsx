import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useCityName } from '../../hooks/group/useCityName';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { useUndoImport } from '../../hooks/restaurant/useUndoImport';
import type { GroupResponse } from '../../services/api/generatedApi';
import { selectGroups } from '../../services/api/groupsApi';
import { useCopyRestaurantsMutation } from '../../services/api/importsApi';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../Button';
import { GroupTile } from '../GroupTile';
import { InlineAlert } from '../InlineAlert';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { useToast } from '../overlay/ToastProvider';

interface CopyTargetsProps {
  source: GroupResponse;
  restaurantIds: string[];
  onCopied(): void;
}

interface CopySheetProps extends CopyTargetsProps {
  isVisible: boolean;
  onClose(): void;
}

/** Copies the restaurants to the group that the user chooses. */
export function CopySheet({ isVisible, onClose, ...targetProps }: CopySheetProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('copy.title')}
      message={t('copy.message')}
      footer={<Button label={t('common:cancel')} variant="neutral" onPress={onClose} />}
    >
      <CopyTargets {...targetProps} />
    </Sheet>
  );
}

function CopyTargets({ source, restaurantIds, onCopied }: CopyTargetsProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const showToast = useToast();
  const undoImport = useUndoImport();
  const getCityName = useCityName();
  const getErrorMessage = useErrorMessage();
  const groups = useAppSelector(selectGroups) ?? [];
  const [copyRestaurants, { error, isLoading, originalArgs }] = useCopyRestaurantsMutation();
  // An id is unique within its group, so one serves every target.
  const [clientMessageId] = useState(() => createUuid());

  const isInSameCity = (group: GroupResponse): number => Number(group.city.id === source.city.id);
  const targets = groups
    .filter(({ id }) => id !== source.id)
    .sort((first, second) => isInSameCity(second) - isInSameCity(first));

  async function copyToGroup({ id: groupId, name: group }: GroupResponse): Promise<void> {
    if (isLoading) return;
    const copyRestaurantsRequest = { clientMessageId, sourceGroupId: source.id, restaurantIds };
    const { data } = await copyRestaurants({ groupId, copyRestaurantsRequest });
    if (!data) return;
    const { importId, savedCount: count } = data;
    onCopied();
    if (importId === null) return showToast({ message: t('copy.none', { group }), tone: 'info' });
    const skippedCount = restaurantIds.length - count;
    showToast({
      message: t(skippedCount > 0 ? 'copy.partial' : 'copy.done', { count, group, skippedCount }),
      action: { label: t('common:undo'), onPress: () => void undoImport(groupId, importId) },
    });
  }

  if (targets.length === 0) return <InlineAlert tone="info" message={t('copy.noGroup')} />;
  return (
    <View>
      {error && <InlineAlert message={getErrorMessage(error)} />}
      {targets.map((group) => (
        <ListRow
          key={group.id}
          title={group.name}
          subtitle={getCityName(group.city)}
          leading={<GroupTile groupId={group.id} size={40} />}
          trailing={isLoading && originalArgs?.groupId === group.id && <ActivityIndicator />}
          isInset={false}
          onPress={() => void copyToGroup(group)}
        />
      ))}
    </View>
  );
}
