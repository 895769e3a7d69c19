import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useMessageSummary } from '../../../hooks/chat/useMessageSummary';
import { useIsBlocked } from '../../../hooks/safety/useIsBlocked';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { MessageResponse } from '../../../services/api/generatedApi';
import { getSenderName } from '../../../utils/messageSender';
import { buildSnippet } from './buildSnippet';

interface SearchResultRowProps {
  message: MessageResponse;
  query: string;
  onPress(): void;
}

/** A poll that reaches its deadline posts its result with no sender. */
function isPollResult(message: MessageResponse): boolean {
  if (message.kind === 'pick') return message.pickDecision !== 'dice';
  return message.kind === 'system' && message.systemType === 'poll_cancelled';
}

export function SearchResultRow({ message, query, onPress }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const summarizeMessage = useMessageSummary();
  const { formatListTimestamp } = useDateFormatter();
  const isBubble = message.kind === 'text' || message.kind === 'photo';
  const isBlocked = useIsBlocked();
  const text =
    (isBubble && !isBlocked(message.senderId) && message.text) || summarizeMessage(message);
  const snippet = useMemo(() => buildSnippet(text, query), [text, query]);
  const sender =
    getSenderName(message) ?? t(isPollResult(message) ? 'card.pollResult' : 'common:deletedUser');
  const time = formatListTimestamp(message.createdAt);

  return (
    <ListRow
      title={sender}
      label={[sender, time, text].join(', ')}
      leading={<Avatar id={message.senderId} name={sender} size={36} />}
      trailing={
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      }
      isTopAligned
      hasSeparator
      onPress={onPress}
    >
      <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
        {snippet.map((segment, index) =>
          segment.isMatch ? (
            <Text key={index} color="primary" style={styles.match}>
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ match: { fontWeight: '600' } });
