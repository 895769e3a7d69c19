import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tap, type TapShield, TapShieldContext } from './overlayContexts';

/** Longer than the double tap timeout of either platform. */
export const SHIELD_DURATION_MS = 500;
/** Covers the drift of a finger between two taps, but not the center of an adjacent control. */
const SHIELD_SIZE = 56;

/**
 * Absorbs a repeated tap, which would otherwise press whichever control has replaced the first
 * one. An invisible view briefly covers the last tap's position, above every screen and overlay.
 * The rest of the screen stays usable, and a screen reader does not see the view.
 */
export function TapShieldProvider({ children }: { children: ReactNode }): ReactElement {
  const lastTap = useRef<Tap>(null);
  const [coveredTap, setCoveredTap] = useState<Tap | null>(null);

  const shield = useMemo<TapShield>(
    () => ({
      recordTap(tap) {
        lastTap.current = tap;
      },
      coverLastTap(controlId) {
        const tap = lastTap.current;
        // The copy restarts the timer if the tap is covered already.
        if (tap && (controlId ?? tap.controlId) === tap.controlId) setCoveredTap({ ...tap });
      },
    }),
    [],
  );

  // The timer starts after the render, so a slow render does not shorten the protection.
  useEffect(() => {
    if (coveredTap === null) return undefined;
    const timer = setTimeout(() => setCoveredTap(null), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [coveredTap]);

  return (
    <TapShieldContext value={shield}>
      <View style={styles.container}>
        {children}
        {coveredTap && (
          <View
            testID="tap-shield"
            aria-hidden
            collapsable={false}
            style={[styles.shield, { left: coveredTap.pageX, top: coveredTap.pageY }]}
          />
        )}
      </View>
    </TapShieldContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
    margin: -SHIELD_SIZE / 2,
  },
});
