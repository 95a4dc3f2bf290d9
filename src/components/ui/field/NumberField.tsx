import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldErrorText } from './FieldErrorText';
import { FieldLabel } from './FieldLabel';
import { NumberInput, type NumberInputProps } from './NumberInput';

/** A number input with its label above and its error below. */
export function NumberField(field: NumberInputProps): ReactElement {
  return (
    <View>
      <FieldLabel>{field.label}</FieldLabel>
      <NumberInput {...field} />
      <FieldErrorText field={field} />
    </View>
  );
}
