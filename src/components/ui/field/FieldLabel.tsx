import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from '../AppText';

interface FieldLabelProps {
  children: string;
}

/** The label above a control. Screen readers skip it, because the control's name repeats it. */
export function FieldLabel({ children }: FieldLabelProps): ReactElement {
  return (
    <AppText aria-hidden variant="label" color="onSurfaceVariant" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: space.xs },
});
