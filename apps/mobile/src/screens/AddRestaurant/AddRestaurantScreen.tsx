import type { ReactElement } from 'react';

import { GroupLoader } from '../../components/group/GroupLoader';
import type { RootScreenProps } from '../../navigation/types';
import { AddRestaurantForm } from './AddRestaurantForm';
import { GroupChip } from './GroupChip';

export function AddRestaurantScreen({
  route,
  navigation,
}: RootScreenProps<'AddRestaurant'>): ReactElement {
  const { groupId, linkText = '', isShared = false } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {(group) => (
        <AddRestaurantForm group={group} initialLinkText={linkText}>
          {isShared && (
            <GroupChip group={group} onChange={(id) => navigation.setParams({ groupId: id })} />
          )}
        </AddRestaurantForm>
      )}
    </GroupLoader>
  );
}
