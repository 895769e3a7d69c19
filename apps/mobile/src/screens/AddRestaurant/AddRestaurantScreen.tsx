import type { ReactElement } from 'react';

import { GroupLoader } from '../../components/group/GroupLoader';
import type { RootScreenProps } from '../../navigation/types';
import { AddRestaurantForm } from './AddRestaurantForm';

export function AddRestaurantScreen({ route }: RootScreenProps<'AddRestaurant'>): ReactElement {
  const { groupId, linkText = '' } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {(group) => <AddRestaurantForm group={group} initialLinkText={linkText} />}
    </GroupLoader>
  );
}
