import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { Separator } from '../../components/Separator';
import { Text } from '../../components/Text';
import { useMessageSummary } from '../../hooks/chat/useMessageSummary';
import { useGroupSubtitle } from '../../hooks/group/useGroupSubtitle';
import { useIsMuted } from '../../hooks/group/useIsMuted';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { GroupResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { joinDetails } from '../../utils/text';
import { GroupSummary } from './GroupSummary';
import { OpenPoll } from './OpenPoll';

export function GroupCard({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation(['groups', 'common', 'chat']);
  const styles = useStyles();
  const isMuted = useIsMuted(group.id);
  const navigation = useNavigation();
  const summarizeMessage = useMessageSummary();
  const { formatListTimestamp } = useDateFormatter();
  const { latestMessage, unreadCount, pendingRequestCount } = group;
  const [poll] = group.openPolls;

  const subtitle = joinDetails([
    useGroupSubtitle(group),
    t('common:placeCount', { count: group.restaurantCount }),
  ]);
  const summary = latestMessage ? summarizeMessage(latestMessage) : t('noMessages');
  const unreadLabel = unreadCount > 0 && t('common:unreadCount', { count: unreadCount });
  const requestLabel = pendingRequestCount > 0 && t('requestCount', { count: pendingRequestCount });

  return (
    <Card isPadded={false}>
      <PressableArea
        label={[
          group.name,
          subtitle,
          isMuted && t('chat:mute.muted'),
          unreadLabel,
          requestLabel,
          summary,
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
        style={styles.card}
      >
        <GroupSummary
          group={group}
          subtitle={subtitle}
          trailing={
            isMuted && unreadCount === 0 ? (
              <Icon icon={faBellSlash} size={14} color="textSecondary" />
            ) : (
              <CountBadge count={unreadCount} isMuted={isMuted} />
            )
          }
        />
        <Separator />
        <View style={styles.line}>
          {latestMessage?.kind === 'pick' && <Icon icon={faDice} size={14} color="primary" />}
          <Text
            variant="label"
            color={unreadCount > 0 ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.summary}
          >
            {summary}
          </Text>
          {latestMessage && (
            <Text variant="caption" color="textSecondary">
              {formatListTimestamp(latestMessage.createdAt)}
            </Text>
          )}
        </View>
        {requestLabel && (
          <View style={styles.line}>
            <Icon icon={faUserPlus} size={14} color="primary" />
            <Text variant="labelStrong" color="primary" style={styles.request}>
              {requestLabel}
            </Text>
          </View>
        )}
      </PressableArea>
      {poll && <OpenPoll key={poll.id} groupId={group.id} summary={poll} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, fontWeight: '400' },
  request: { flex: 1 },
}));
