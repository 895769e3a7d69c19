import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

const SELECTED_CHIP_INSET = 120;

interface ChipScroll {
  rowRef: RefObject<ScrollView | null>;
  recordOffset(key: string, offset: number): void;
}

/** Keeps the selected chip in view, also when another screen selected it. */
export function useChipScroll(selectedKey: string | null): ChipScroll {
  const rowRef = useRef<ScrollView>(null);
  const offsetsByKey = useRef(new Map<string | null, number>());

  const scrollToSelection = useCallback(() => {
    const offset = offsetsByKey.current.get(selectedKey) ?? 0;
    rowRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_INSET) });
  }, [selectedKey]);
  useEffect(scrollToSelection, [scrollToSelection]);

  function recordOffset(key: string, offset: number): void {
    const isFirstLayout = !offsetsByKey.current.has(key);
    offsetsByKey.current.set(key, offset);
    if (isFirstLayout && key === selectedKey) scrollToSelection();
  }

  return { rowRef, recordOffset };
}
