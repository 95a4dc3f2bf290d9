import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

interface ButtonPairProps {
  children: [ReactElement, ReactElement];
}

/** Two buttons of equal width, stacked when they do not fit side by side. */
export function ButtonPair({ children: [first, second] }: ButtonPairProps): ReactElement {
  const { isNarrow } = useLayout();
  const cellStyle = !isNarrow && styles.cell;

  return (
    <View style={[styles.pair, !isNarrow && styles.row]}>
      <View style={cellStyle}>{first}</View>
      <View style={cellStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, width: 0 },
});
