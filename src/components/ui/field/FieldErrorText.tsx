import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import { IconText } from '../IconText';
import { useAnnouncement } from '../useAnnouncement';
import type { NumberInputProps } from './NumberInput';
import { useVisibleError } from './useVisibleError';

interface FieldErrorTextProps {
  field: NumberInputProps;
  /** Starts the text with the field's label, when its position does not identify the field. */
  showsLabel?: boolean;
  /** A button that corrects the error. */
  action?: ReactNode;
}

/** The error under a field, once it is due. */
export function FieldErrorText({
  field,
  showsLabel,
  action,
}: FieldErrorTextProps): ReactElement | null {
  const { isNarrow } = useLayout();
  const visibleError = useVisibleError(field.text, field.error);
  const labelledError = visibleError && `${field.label}: ${visibleError}`;
  useAnnouncement(labelledError);
  if (!visibleError) return null;

  return (
    <View style={[styles.error, !isNarrow && styles.row]}>
      <IconText icon={CircleAlert} variant="label" color="danger">
        {showsLabel ? labelledError : visibleError}
      </IconText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { gap: space.sm, marginTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
