import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseTextInput } from '../../../components/form/BaseTextInput';
import { COUNTER_THRESHOLD } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useOnlineGuard } from '../../../hooks/request/useOnlineGuard';
import { LIMITS } from '../../../services/api/generatedLimits';
import { sendText } from '../../../services/chat/sendMessage';
import { selectReplyTarget } from '../../../store/chatActivitySlice';
import { draftChanged, selectDraft } from '../../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { countCharacters, isBlank } from '../../../utils/text';
import { findEditEnd, findMentionQuery, insertMention } from '../mentions/mentionQuery';
import { MentionSuggestions } from '../mentions/MentionSuggestions';
import { ReplyBar } from '../replies/ReplyBar';
import { ChatSearch } from '../search/ChatSearch';
import { AttachmentButton } from './AttachmentButton';

const MAX_LENGTH = LIMITS.SendTextRequest.text.maxLength;
const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  groupId: string;
  onSent(): void;
  onShowMessage(sequenceNumber: number): void;
}

export function Composer({ groupId, onSent, onShowMessage }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const draft = useAppSelector((state) => selectDraft(state, groupId));
  const characterCount = countCharacters(draft);
  const replyTarget = useAppSelector((state) => selectReplyTarget(state, groupId));
  const inputRef = useRef<TextInput>(null);
  const [caret, setCaret] = useState(0);
  const mentionQuery = findMentionQuery(draft, Math.min(caret, draft.length));

  useEffect(() => {
    if (replyTarget) inputRef.current?.focus();
  }, [replyTarget]);

  /** Stores `text` unchanged, because any rewrite would end pinyin or kana composition. */
  function changeDraft(text: string): void {
    setCaret(findEditEnd(draft, text));
    dispatch(draftChanged({ groupId, text }));
  }

  function completeMention(name: string): void {
    if (!mentionQuery) return;
    setCaret(0);
    dispatch(draftChanged({ groupId, text: insertMention(draft, mentionQuery, name) }));
    inputRef.current?.focus();
  }

  function submitDraft(): void {
    if (!checkOnline()) return;
    dispatch(sendText(groupId, draft));
    dispatch(draftChanged({ groupId, text: '' }));
    onSent();
  }

  return (
    <View style={styles.composer}>
      {mentionQuery && (
        <MentionSuggestions
          groupId={groupId}
          queryText={mentionQuery.text}
          onSelect={completeMention}
        />
      )}
      {replyTarget && <ReplyBar groupId={groupId} sequenceNumber={replyTarget.sequenceNumber} />}
      {characterCount >= MAX_LENGTH * COUNTER_THRESHOLD && <Counter count={characterCount} />}
      <View style={styles.controls}>
        <View style={styles.tools}>
          <AttachmentButton groupId={groupId} onSent={onSent} />
          <ChatSearch groupId={groupId} onSelect={onShowMessage} />
        </View>
        <BaseTextInput
          ref={inputRef}
          label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft}
          onChangeText={changeDraft}
          multiline
          style={styles.input}
        />
        <IconButton
          icon={faArrowUp}
          label={t('composer.send')}
          variant="primary"
          isDisabled={isBlank(draft) || characterCount > MAX_LENGTH}
          onPress={submitDraft}
        />
      </View>
      <KeyboardSpacer />
    </View>
  );
}

function Counter({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTooLong = count > MAX_LENGTH;
  return (
    <View style={styles.counter}>
      {isTooLong && (
        <Text role="alert" variant="caption" color="error" style={styles.counterMessage}>
          {t('tooLong', { max: MAX_LENGTH })}
        </Text>
      )}
      <Text variant="caption" color={isTooLong ? 'error' : 'textSecondary'}>
        {`${count}/${MAX_LENGTH}`}
      </Text>
    </View>
  );
}

/** Applies the keyboard's inset explicitly: edge-to-edge Android does not resize the window. */
function KeyboardSpacer(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // `height` is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(bottom, -height.get()) }));
  return <Animated.View style={spacerStyle} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  composer: { borderTopWidth: 1, borderTopColor: colors.separator },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  tools: { flexDirection: 'row' },
  input: {
    minHeight: 44,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 22,
    backgroundColor: colors.surface,
  },
  counter: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: 6,
  },
  counterMessage: { flex: 1 },
}));
