import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../../../components/EmptyState';
import type { GroupResponse } from '../../../../services/api/generatedApi';
import { InviteFriendsButton } from '../../members/InviteFriendsButton';
import { EarlierMessagesButton } from './HistoryHeader';
import type { VisibleMessages } from './useVisibleMessages';

interface EmptyChatProps {
  group: GroupResponse;
  visible: VisibleMessages;
}

export function EmptyChat({ group, visible }: EmptyChatProps): ReactElement {
  const { t } = useTranslation('chat');
  const { hasEarlier } = visible;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={faComments}
        title={t(hasEarlier ? 'history.quietTitle' : 'history.emptyTitle')}
        message={t(hasEarlier ? 'history.quietMessage' : 'history.emptyMessage')}
      >
        {hasEarlier ? (
          <EarlierMessagesButton visible={visible} />
        ) : (
          <InviteFriendsButton group={group} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
