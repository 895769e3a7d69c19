import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const TOP_THRESHOLD_POINTS = 60;
const END_THRESHOLD_POINTS = 32;
/** Absorbs the rounding of offsets. */
const MIN_SCROLL_POINTS = 1;

interface ChatScrollOptions {
  newestSequenceNumber: number;
  onScrolledToTop(): void;
}

export interface ChatScroll {
  /** The newest message when the reader scrolled away from the end, or null while following it. */
  seenSequenceNumber: number | null;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/**
 * Reacts only to the reader's upward scroll. FlashList's `onStartReached` also fires on mount, and
 * its `autoscrollToBottomThreshold` stops following when a burst of messages outruns the animation.
 */
export function useChatScroll({
  newestSequenceNumber,
  onScrolledToTop,
}: ChatScrollOptions): ChatScroll {
  const [seenSequenceNumber, setSeenSequenceNumber] = useState<number | null>(null);
  const previous = useRef({ offset: 0, distanceToEnd: 0 });

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - offset;
    // A layout change also lowers the offset, but does not move the reader away from the end.
    const isScrollingUp =
      offset < previous.current.offset &&
      distanceToEnd >= Math.max(previous.current.distanceToEnd, 0) + MIN_SCROLL_POINTS;
    previous.current = { offset, distanceToEnd };

    if (distanceToEnd <= END_THRESHOLD_POINTS) {
      setSeenSequenceNumber(null);
    } else if (isScrollingUp) {
      setSeenSequenceNumber(seenSequenceNumber ?? newestSequenceNumber);
    }
    if (isScrollingUp && offset < TOP_THRESHOLD_POINTS) onScrolledToTop();
  }

  return { seenSequenceNumber, onScroll };
}
