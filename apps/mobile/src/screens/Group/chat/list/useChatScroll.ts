import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this fraction of the list's height from its end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.2;
const TOP_THRESHOLD_POINTS = 60;
/** Absorbs the rounding of an offset that was clamped to the end. */
const END_TOLERANCE_POINTS = 2;

interface ChatScrollOptions {
  newestSequenceNumber: number;
  onScrolledToTop(): void;
}

export interface ChatScroll {
  /** The newest message when the reader scrolled away from the end, or null at the end. */
  seenSequenceNumber: number | null;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** FlashList's `onStartReached` also fires on mount, and older windows need a user action. */
export function useChatScroll({
  newestSequenceNumber,
  onScrolledToTop,
}: ChatScrollOptions): ChatScroll {
  const [seenSequenceNumber, setSeenSequenceNumber] = useState<number | null>(null);
  const previousOffset = useRef(0);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isScrollingUp =
      contentOffset.y < previousOffset.current && distanceToEnd > END_TOLERANCE_POINTS;
    previousOffset.current = contentOffset.y;

    if (distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD) {
      setSeenSequenceNumber(null);
    } else if (isScrollingUp) {
      setSeenSequenceNumber(seenSequenceNumber ?? newestSequenceNumber);
    }
    if (isScrollingUp && contentOffset.y < TOP_THRESHOLD_POINTS) onScrolledToTop();
  }

  return { seenSequenceNumber, onScroll };
}
