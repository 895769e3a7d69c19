import { memo, type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { type OverlayEntry, type OverlayRegistry, OverlayRegistryContext } from './overlayContexts';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;

/**
 * Draws sheets, dialogs and toasts above `children`, in the app's own view tree. Unlike native
 * modals, several can be open at once, and whichever opened last is on top.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);

  const registry = useMemo<OverlayRegistry>(
    () => ({
      showEntry(content) {
        const shownEntry = { ...content, isVisible: true };
        // An open modal keeps its index. A new toast moves to the top.
        setEntries((current) =>
          content.isModal && current.some(({ id, isVisible }) => id === content.id && isVisible)
            ? current.map((entry) => (entry.id === content.id ? shownEntry : entry))
            : [...current.filter(({ id }) => id !== content.id), shownEntry],
        );
      },
      hideEntry(id) {
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isVisible: false } : entry)),
        );
      },
      removeEntry(id) {
        setEntries((current) => current.filter((entry) => entry.id !== id));
      },
    }),
    [],
  );

  const topModalEntry = entries.filter(({ isModal, isVisible }) => isModal && isVisible).at(-1);

  return (
    <OverlayRegistryContext value={registry}>
      <View style={styles.fill}>
        <View aria-hidden={topModalEntry !== undefined} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {entries.map((entry) => (
          <OverlayLayer
            key={entry.id}
            entry={entry}
            isInteractive={entry.isModal ? entry === topModalEntry : entry.isVisible}
            onExited={registry.removeEntry}
          />
        ))}
      </View>
    </OverlayRegistryContext>
  );
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isInteractive: boolean;
  onExited(id: string): void;
}

/** Memoized so that a `Portal` nested in an entry does not re-render that entry in a loop. */
const OverlayLayer = memo(function OverlayLayer({
  entry: { id, isVisible, renderContent },
  isInteractive,
  onExited,
}: OverlayLayerProps): ReactElement {
  const progress = useSharedValue(0);

  // With reduced motion, withTiming jumps to its target.
  useEffect(() => {
    if (isVisible) {
      progress.set(
        withTiming(1, { duration: ENTER_DURATION_MS, easing: Easing.out(Easing.cubic) }),
      );
      return undefined;
    }
    progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    const timer = setTimeout(() => onExited(id), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isVisible, onExited, progress]);

  return (
    <View
      aria-hidden={!isInteractive}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isInteractive ? styles.interactive : styles.inert,
      ]}
    >
      {renderContent(progress)}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { overflow: 'hidden' },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
