import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { VisibleMessages } from './useVisibleMessages';

const TOP_THRESHOLD_POINTS = 60;
const END_THRESHOLD_POINTS = 32;
/** Absorbs the rounding of offsets. */
const MIN_SCROLL_POINTS = 1;
/** Without it, each scroll event after a failure would send a request. */
const RETRY_INTERVAL_MS = 2000;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface ChatScrollOptions {
  newestSequenceNumber: number;
  visibleMessages: VisibleMessages;
  /** False if the list opens at an earlier message. */
  startsAtEnd?: boolean;
  /** True while the end of the list is not the end of the chat. */
  hasGap?: boolean;
}

export interface ChatScroll {
  /** The newest message when the reader scrolled away from the end, or null while following it. */
  seenSequenceNumber: number | null;
  onScroll(event: ScrollEvent): void;
  onScrollEndDrag(event: ScrollEvent): void;
}

/**
 * Reacts only to the reader's upward scroll. FlashList's `onStartReached` also fires on mount, and
 * its `autoscrollToBottomThreshold` stops following when a burst of messages outruns the animation.
 */
export function useChatScroll({
  newestSequenceNumber,
  visibleMessages,
  startsAtEnd = true,
  hasGap = false,
}: ChatScrollOptions): ChatScroll {
  const [seenSequenceNumber, setSeenSequenceNumber] = useState(
    startsAtEnd ? null : newestSequenceNumber,
  );
  const previous = useRef({ offset: 0, distanceToEnd: 0 });
  const lastAttemptTime = useRef(0);

  function showEarlier(): void {
    const elapsedMs = Date.now() - lastAttemptTime.current;
    if (visibleMessages.hasEarlierFailed && elapsedMs < RETRY_INTERVAL_MS) return;
    lastAttemptTime.current = Date.now();
    visibleMessages.showEarlier();
  }

  function onScroll({ nativeEvent }: ScrollEvent): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - offset;
    // A layout change also lowers the offset, but does not move the reader away from the end.
    const isScrollingUp =
      offset < previous.current.offset &&
      distanceToEnd >= Math.max(previous.current.distanceToEnd, 0) + MIN_SCROLL_POINTS;
    previous.current = { offset, distanceToEnd };

    if (distanceToEnd <= END_THRESHOLD_POINTS && !hasGap) {
      setSeenSequenceNumber(null);
    } else if (isScrollingUp) {
      setSeenSequenceNumber(seenSequenceNumber ?? newestSequenceNumber);
    }
    if (isScrollingUp && offset < TOP_THRESHOLD_POINTS) showEarlier();
  }

  /** Android sends no scroll event for a drag that starts at the top, where a failure leaves it. */
  function onScrollEndDrag({ nativeEvent }: ScrollEvent): void {
    if (visibleMessages.hasEarlierFailed && nativeEvent.contentOffset.y <= 0) showEarlier();
  }

  return { seenSequenceNumber, onScroll, onScrollEndDrag };
}
