import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { FullHeightScrollView } from '../../../components/FullHeightScrollView';
import { InviteFriendsButton } from '../../../components/group/InviteFriendsButton';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { EarlierMessagesButton } from './HistoryHeader';
import { useChatScroll } from './useChatScroll';
import type { VisibleMessages } from './useVisibleMessages';

const SCROLL_POINTS = 100;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface EmptyChatProps {
  group: GroupResponse;
  visibleMessages: VisibleMessages;
}

export function EmptyChat({ group, visibleMessages }: EmptyChatProps): ReactElement {
  const { t } = useTranslation('chat');
  if (visibleMessages.hasEarlier) return <QuietChat visibleMessages={visibleMessages} />;
  return (
    <FullHeightScrollView>
      <EmptyState
        icon={faComments}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      >
        <InviteFriendsButton group={group} />
      </EmptyState>
    </FullHeightScrollView>
  );
}

/** Its content is taller than the screen, so that scrolling up shows the earlier messages. */
function QuietChat({ visibleMessages }: Pick<EmptyChatProps, 'visibleMessages'>): ReactElement {
  const { t } = useTranslation('chat');
  const scrollRef = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const { onScroll, onScrollEndDrag } = useChatScroll({ newestSequenceNumber: 0, visibleMessages });

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={onScroll}
      onScrollEndDrag={onScrollEndDrag}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ y: SCROLL_POINTS, animated: false })}
      contentContainerStyle={{ minHeight: height + SCROLL_POINTS, paddingTop: SCROLL_POINTS }}
    >
      <EmptyState
        icon={faComments}
        title={t('history.quietTitle')}
        message={t('history.quietMessage')}
      >
        <EarlierMessagesButton visibleMessages={visibleMessages} />
      </EmptyState>
    </ScrollView>
  );
}
