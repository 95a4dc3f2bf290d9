import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

/** The geometry that keeps the header and the rows of the rate table aligned. */
export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rateColumn: {
    justifyContent: 'center',
    width: 108,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  cells: { flexDirection: 'row', flexGrow: 1 },
  cell: {
    flexGrow: 1,
    width: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: 40,
    paddingVertical: space.xs,
  },
});
