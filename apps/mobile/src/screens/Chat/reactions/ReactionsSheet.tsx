import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { useBubbleMessage } from '../useBubbleMessage';
import { groupReactions, type ReactionGroup } from './groupReactions';
import { ReactionPicker } from './ReactionPicker';

interface ReactionsSheetProps {
  groupId: string;
  /** Null hides the sheet. */
  sequenceNumber: number | null;
  onClose(): void;
}

/** Lists who reacted to a message. */
export function ReactionsSheet({
  groupId,
  sequenceNumber,
  onClose,
}: ReactionsSheetProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const ownUserId = useAppSelector(selectUserId);
  const message = useBubbleMessage(groupId, sequenceNumber);

  function renderUser(reactions: ReactionGroup): ReactElement {
    const [{ userId, userName }] = reactions;
    return (
      <ListRow
        key={userId}
        title={userId === ownUserId ? t('common:you') : userName}
        leading={<Avatar id={userId} name={userName} size={36} />}
        trailing={
          <Text variant="title" align="right" style={styles.emoji}>
            {reactions.map(({ emoji }) => emoji).join(' ')}
          </Text>
        }
        isInset={false}
      />
    );
  }

  return (
    <Sheet
      isVisible={message?.isDeleted === false}
      title={t('reactions.title')}
      footer={<Button label={t('common:close')} variant="neutral" onPress={onClose} />}
      onClose={onClose}
    >
      {message && <ReactionPicker message={message} onPicked={onClose} />}
      <View>{groupReactions(message?.reactions ?? [], 'userId').map(renderUser)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ emoji: { maxWidth: '50%' } });
