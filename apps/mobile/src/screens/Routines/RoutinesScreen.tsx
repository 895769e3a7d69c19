import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FullHeightScrollView } from '../../components/FullHeightScrollView';
import { GroupLoader } from '../../components/group/GroupLoader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { RoutineCard } from './RoutineCard';

export function RoutinesScreen({ route }: RootScreenProps<'Routines'>): ReactElement {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <Routines group={group} />}
    </GroupLoader>
  );
}

function Routines({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('routines');
  const navigation = useNavigation();
  const isEmpty = group.routines.length === 0;
  const addButton = (
    <Button
      icon={faPlus}
      label={t('add')}
      variant={isEmpty ? 'primary' : 'tinted'}
      onPress={() => navigation.navigate('EditRoutine', { groupId: group.id })}
    />
  );

  return (
    <Screen background="grouped">
      <ScreenHeader tone="floating" title={t('title')} onBack={navigation.goBack} />
      <OfflineBanner />
      {isEmpty ? (
        <FullHeightScrollView>
          <EmptyState icon={faRepeat} title={t('empty.title')} message={t('empty.message')}>
            {addButton}
          </EmptyState>
        </FullHeightScrollView>
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {group.routines.map((routine) => (
            <RoutineCard key={routine.id} group={group} routine={routine} />
          ))}
          {addButton}
          <Text variant="caption" color="textSecondary" align="center">
            {t('footnote')}
          </Text>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.sm },
});
