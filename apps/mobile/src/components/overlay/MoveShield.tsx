import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHIELD_DURATION_MS } from './TapShieldProvider';

/**
 * Covers its parent briefly after `index` changes. Render it last in a row whose action asks for
 * no confirmation, if a response or another user can shift the list just before a tap.
 */
export function MoveShield({ index }: { index: number }): ReactNode {
  const [settledIndex, setSettledIndex] = useState(index);

  useEffect(() => {
    const timer = setTimeout(() => setSettledIndex(index), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [index]);

  return (
    index !== settledIndex && (
      <View testID="move-shield" aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
