import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { SectionTitle } from './SectionTitle';

interface ChipGroupProps {
  title: string;
  children: ReactNode;
}

/** Chips that wrap under a title. */
export function ChipGroup({ title, children }: ChipGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <SectionTitle title={title} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
