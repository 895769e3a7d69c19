import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGroup } from '../../hooks/group/useGroup';
import type { RootScreenProps } from '../../navigation/types';
import { useGetPollQuery } from '../../services/api/pollsApi';
import { spacing } from '../../theme/tokens';
import { PollCard } from '../Chat/poll/PollCard';

/** One poll, however far its message has scrolled away in the chat. */
export function PollScreen({ navigation, route }: RootScreenProps<'Poll'>): ReactElement {
  const { groupId, pollId } = route.params;
  const { t } = useTranslation('plan');
  const group = useGroup(groupId);
  const { currentData: poll } = useGetPollQuery({ groupId, pollId });

  return (
    <Screen background="grouped">
      <ScreenHeader title={group?.name} onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <PollCard groupId={groupId} pollId={pollId} title={null} />
        {poll?.isClosed && (
          <Button
            label={t('poll.seeResult')}
            onPress={() => navigation.popTo('Group', { groupId, tab: 'chat' })}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.screen } });
