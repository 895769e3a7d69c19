import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { GroupTile } from '../../components/GroupTile';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { GroupResponse } from '../../services/api/generatedApi';

/** Lists the groups that block deletion. Each row opens the settings that transfer or delete it. */
export function OwnedGroups({ groups }: { groups: GroupResponse[] }): ReactElement {
  const { t } = useTranslation(['settings', 'errors', 'common']);
  const navigation = useNavigation();

  return (
    <>
      <InlineAlert tone="warning" message={t('errors:codes.owns_groups')} />
      <SectionTitle title={t('deleteAccount.ownedGroups')} />
      <Card isPadded={false}>
        {groups.map(({ id, name, memberCount }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t('common:memberCount', { count: memberCount })}
            leading={<GroupTile groupId={id} size={44} />}
            hasChevron
            hasSeparator={index < groups.length - 1}
            onPress={() => navigation.navigate('GroupSettings', { groupId: id })}
          />
        ))}
      </Card>
    </>
  );
}
