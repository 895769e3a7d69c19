import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import { useListMembersQuery } from '../../../services/api/groupsApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { matchMembers } from './mentionQuery';

const MAX_SUGGESTION_COUNT = 20;

interface MentionSuggestionsProps {
  groupId: string;
  queryText: string;
  onSelect(name: string): void;
}

/** One row, so that it fits above a keyboard on a small phone. */
export function MentionSuggestions({
  groupId,
  queryText,
  onSelect,
}: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const ownUserId = useAppSelector(selectUserId);
  const { data: members = [] } = useListMembersQuery({ groupId });
  const others = members.filter(({ userId }) => userId !== ownUserId);
  const matches = matchMembers(others, queryText).slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {matches.map(({ userId, displayName }) => (
        <PressableArea
          key={userId}
          label={t('composer.mention', { name: displayName })}
          onPress={() => onSelect(displayName)}
          style={styles.suggestion}
        >
          <Avatar id={userId} name={displayName} size={32} />
          <Text variant="labelStrong" numberOfLines={1} style={styles.name}>
            {displayName}
          </Text>
        </PressableArea>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { maxWidth: 180 },
}));
