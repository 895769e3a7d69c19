import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { QueryState } from '../../components/QueryState';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { MemberResponse } from '../../services/api/generatedApi';
import { useListMembersQuery } from '../../services/api/groupsApi';

interface CandidateListProps {
  groupId: string;
  onSelect(member: MemberResponse): void;
}

interface NewOwnerSheetProps extends CandidateListProps {
  isVisible: boolean;
  onClose(): void;
}

export function NewOwnerSheet({
  isVisible,
  onClose,
  ...listProps
}: NewOwnerSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('settings.transfer')}
      message={t('settings.transferMessage')}
    >
      <CandidateList {...listProps} />
    </Sheet>
  );
}

function CandidateList({ groupId, onSelect }: CandidateListProps): ReactElement {
  const membersQuery = useListMembersQuery({ groupId });
  return (
    <QueryState query={membersQuery} skeleton={<SkeletonRows rowCount={3} tileSize={42} isRound />}>
      {(members) => (
        <View>
          {members
            .filter((member) => !member.isOwner)
            .map((member) => (
              <ListRow
                key={member.userId}
                title={member.displayName}
                leading={<Avatar id={member.userId} name={member.displayName} />}
                isInset={false}
                hasChevron
                onPress={() => onSelect(member)}
              />
            ))}
        </View>
      )}
    </QueryState>
  );
}
