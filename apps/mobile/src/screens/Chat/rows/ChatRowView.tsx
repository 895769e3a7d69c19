import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoveShield } from '../../../components/overlay/MoveShield';
import type { ChatRow } from '../list/chatRows';
import { DAY_SEPARATOR_HEIGHT, DaySeparator } from './DaySeparator';
import { MessageRow, type RowHandlers } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';
import { RowHighlight } from './RowHighlight';

/** One tap on these cards votes, answers or records a visit, without a confirmation. */
const ONE_TAP_KINDS = new Set(['pick', 'plan', 'poll']);

interface ChatRowViewProps {
  row: ChatRow;
  isFirst: boolean;
  /** The newest message that has pushed the rows up. */
  followedSequenceNumber: number;
  handlers: RowHandlers;
  /** Present while the row is highlighted. */
  onHighlightEnd?(): void;
}

/** `row` is rebuilt on every change, so the memoized rows receive only its stable fields. */
export function ChatRowView({
  row,
  isFirst,
  followedSequenceNumber,
  handlers,
  onHighlightEnd,
}: ChatRowViewProps): ReactElement {
  if (row.type === 'day') return <DaySeparator timestamp={row.timestamp} />;

  const { createdAt } = row.type === 'message' ? row.message : row.outgoing;
  return (
    <View>
      {onHighlightEnd && <RowHighlight onEnd={onHighlightEnd} />}
      {isFirst && <DaySeparator timestamp={createdAt} style={styles.firstDay} />}
      {row.type === 'message' ? (
        <MessageRow
          message={row.message}
          foldedMessages={row.foldedMessages}
          startsCluster={row.startsCluster}
          endsCluster={row.endsCluster}
          handlers={handlers}
        />
      ) : (
        <OutgoingRow outgoing={row.outgoing} handlers={handlers} />
      )}
      {row.type === 'message' && ONE_TAP_KINDS.has(row.message.kind) && (
        <MoveShield index={followedSequenceNumber} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Outside the row's layout, which therefore stays the same after a prepend.
  firstDay: { position: 'absolute', top: -DAY_SEPARATOR_HEIGHT, left: 0, right: 0 },
});
