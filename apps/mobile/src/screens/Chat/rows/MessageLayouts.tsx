import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { MessageResponse, PlanMessage } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getSenderName } from '../../../utils/messageSender';
import { AVATAR_SIZE } from './bubbleStyles';

interface SenderLineProps {
  message: MessageResponse;
  /** The sentence that follows the name. */
  action?: 'savedPlace' | 'startedPoll' | 'routinePoll' | PlanMessage['systemType'];
  style?: StyleProp<ViewStyle>;
}

/** A long name is shortened, and the time never is. */
function SenderLine({ message, action, style }: SenderLineProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { formatTime } = useDateFormatter();
  const styles = useStyles();
  const time = formatTime(message.createdAt);
  return (
    <View accessible style={[styles.senderLine, style]}>
      <Text variant="micro" color="textSecondary" numberOfLines={1} style={styles.senderName}>
        {getSenderName(message) ?? t('common:deletedUser')}
      </Text>
      <Text variant="micro" color="textSecondary" style={styles.senderDetails}>
        {t(`senderLine.${action ?? 'message'}`, { time })}
      </Text>
    </View>
  );
}

interface ReceivedLayoutProps extends Omit<SenderLineProps, 'style'> {
  startsCluster?: boolean;
  endsCluster?: boolean;
  /** Shown under the content and the avatar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ReceivedLayout({
  message,
  action,
  startsCluster = true,
  endsCluster = true,
  footer,
  children,
}: ReceivedLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, startsCluster && styles.clusterStart]}>
      {startsCluster && <SenderLine message={message} action={action} style={styles.indented} />}
      <View style={styles.receivedBody}>
        <View style={styles.avatar}>
          {endsCluster && (
            <Avatar id={message.senderId} name={message.senderName ?? ''} size={AVATAR_SIZE} />
          )}
        </View>
        <View style={styles.receivedContent}>{children}</View>
      </View>
      {footer && <View style={[styles.indented, styles.footer]}>{footer}</View>}
    </View>
  );
}

interface OwnLayoutProps {
  startsCluster?: boolean;
  /** The time or the state of sending. */
  caption?: string;
  children: ReactNode;
}

export function OwnLayout({
  startsCluster = true,
  caption,
  children,
}: OwnLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.ownRow, startsCluster && styles.clusterStart]}>
      {children}
      {caption ? (
        <Text variant="micro" color="textSecondary" style={styles.ownCaption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

/** The full width, with a sender line if `action` is given. */
export function WideLayout({
  message,
  action,
  children,
}: Omit<ReceivedLayoutProps, 'startsCluster' | 'endsCluster' | 'footer'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.wideRow]}>
      {action && <SenderLine message={message} action={action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.screen, paddingTop: 3 },
  clusterStart: { paddingTop: spacing.md },
  wideRow: { paddingTop: spacing.md },
  ownRow: { alignItems: 'flex-end', paddingLeft: 64 },
  ownCaption: { marginTop: spacing.xs },
  senderLine: { flexDirection: 'row', paddingLeft: spacing.xs, paddingBottom: spacing.xs },
  indented: { marginLeft: AVATAR_SIZE + spacing.sm },
  footer: { flexDirection: 'row', marginBottom: -spacing.sm },
  senderName: { flexShrink: 1, fontWeight: '600' },
  senderDetails: { flexShrink: 0, maxWidth: '80%' },
  receivedBody: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  receivedContent: { flex: 1, alignItems: 'flex-start', paddingRight: spacing.xxxl },
}));
