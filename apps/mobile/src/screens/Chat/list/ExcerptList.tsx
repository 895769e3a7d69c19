import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { QueryState } from '../../../components/QueryState';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { extendExcerpt, useGetChatExcerptQuery } from '../../../services/chat/chatExcerpts';
import { getNewestSequenceNumber } from '../../../services/chat/chatHistory';
import { usePageRequest } from '../../../services/chat/usePageRequest';
import { ChatSkeleton } from './ChatSkeleton';
import { LatestMessageButton } from './LatestMessageButton';
import { MessageList, type MessageListProps } from './MessageList';

/** Shows the messages around one that `history` does not have. */
export function ExcerptList({
  sequenceNumber,
  ...listProps
}: MessageListProps & { sequenceNumber: number }): ReactElement {
  const { t } = useTranslation('chat');
  const showErrorToast = useErrorToast();
  const arg = { groupId: listProps.group.id, sequenceNumber };
  const excerptQuery = useGetChatExcerptQuery(arg);
  const newerPage = usePageRequest(extendExcerpt(arg, 'newer'));

  function showLater(): void {
    if (!newerPage.isLoading) newerPage.loadPage().catch(showErrorToast);
  }

  const footer = (
    <Button
      label={t('history.later')}
      variant="tinted"
      size="small"
      isLoading={newerPage.isLoading}
      onPress={showLater}
      style={styles.footer}
    />
  );

  return (
    <>
      <QueryState query={excerptQuery} skeleton={<ChatSkeleton />}>
        {(messages) => (
          <MessageList
            {...listProps}
            excerpt={{
              history: messages,
              loadOlder: extendExcerpt(arg, 'older'),
              gap:
                getNewestSequenceNumber(messages) < getNewestSequenceNumber(listProps.history)
                  ? { footer, showLater }
                  : undefined,
            }}
          />
        )}
      </QueryState>
      {!excerptQuery.data && (
        <LatestMessageButton newMessageCount={0} onPress={listProps.jump.showLatest} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The margin clears the button that floats over the list.
  footer: { alignSelf: 'center', marginTop: 12, marginBottom: 48 },
});
