import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import { FieldErrorText } from './FieldErrorText';
import { FieldLabel } from './FieldLabel';
import { NumberField } from './NumberField';
import { NumberInput, type NumberInputProps } from './NumberInput';
import { useVisibleError } from './useVisibleError';

interface NumberFieldPairProps {
  first: NumberInputProps;
  second: NumberInputProps;
}

/** Two number fields side by side, with full-width errors. They stack in a narrow layout. */
export function NumberFieldPair({ first, second }: NumberFieldPairProps): ReactElement {
  const { isNarrow } = useLayout();
  const firstError = useVisibleError(first.text, first.error);
  const secondError = useVisibleError(second.text, second.error);
  const hasTwoErrors = firstError !== undefined && secondError !== undefined;

  if (isNarrow) {
    return (
      <View style={styles.stack}>
        <NumberField {...first} />
        <NumberField {...second} />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        {[first, second].map((field, index) => (
          <View key={index} style={styles.cell}>
            <FieldLabel>{field.label}</FieldLabel>
            <NumberInput {...field} />
          </View>
        ))}
      </View>
      <FieldErrorText field={first} showsLabel={hasTwoErrors} />
      <FieldErrorText field={second} showsLabel={hasTwoErrors} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
});
