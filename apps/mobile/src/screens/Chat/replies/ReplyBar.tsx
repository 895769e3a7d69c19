import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { replyCancelled } from '../../../store/chatActivitySlice';
import { useAppDispatch } from '../../../store/hooks';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useBubbleMessage } from '../useBubbleMessage';
import { useQuoteText } from './useQuoteText';

interface ReplyBarProps {
  groupId: string;
  sequenceNumber: number;
}

/** Shows, above the composer's field, the message that the next one answers. */
export function ReplyBar({ groupId, sequenceNumber }: ReplyBarProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { sender, text } = useQuoteText(useBubbleMessage(groupId, sequenceNumber));
  return (
    <View style={styles.bar}>
      <View style={styles.icon}>
        <Icon icon={faReply} size={18} color="primary" />
      </View>
      <View
        accessible
        role="status"
        aria-label={t('reply.quote', { sender, text })}
        style={styles.texts}
      >
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          {sender}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {text}
        </Text>
      </View>
      <IconButton
        icon={faXmark}
        label={t('reply.cancel')}
        variant="plain"
        onPress={() => dispatch(replyCancelled(groupId))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingTop: 6 },
  icon: { width: 44, alignItems: 'center' },
  texts: {
    flex: 1,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.primary,
  },
}));
