import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { RootScreenProps } from '../../navigation/types';
import { useListGroupsQuery } from '../../services/api/groupsApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { DeleteAccountForm } from './DeleteAccountForm';
import { DeletionSummary } from './DeletionSummary';
import { OwnedGroups } from './OwnedGroups';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings');
  const userId = useAppSelector(selectUserId);
  const groupsQuery = useListGroupsQuery();

  return (
    <FormScreen
      background="grouped"
      header={
        <>
          <ScreenHeader
            tone="floating"
            title={t('deleteAccount.title')}
            onBack={navigation.goBack}
          />
          <OfflineBanner />
        </>
      }
    >
      <DeletionSummary />
      <QueryState query={groupsQuery} skeleton={<SkeletonRows rowCount={2} tileSize={44} />}>
        {({ groups }) => {
          const ownedGroups = groups.filter(({ ownerId }) => ownerId === userId);
          return ownedGroups.length > 0 ? (
            <OwnedGroups groups={ownedGroups} />
          ) : (
            <DeleteAccountForm />
          );
        }}
      </QueryState>
    </FormScreen>
  );
}
