import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { size, space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import { AppText } from '../AppText';
import { IconBox } from '../IconBox';
import { FieldErrorText } from './FieldErrorText';
import { NumberInput, type NumberInputProps } from './NumberInput';

const INPUT_WIDTH = 136;
const INPUT_WIDTH_BESIDE_CAPTION = 118;

interface NumberFieldRowProps {
  icon: LucideIcon;
  iconColor?: ColorRole;
  caption?: string;
  field: NumberInputProps;
  errorAction?: ReactNode;
}

/** A card row with an icon and a label, and a number input at its end. */
export function NumberFieldRow({
  icon,
  iconColor,
  caption,
  field,
  errorAction,
}: NumberFieldRowProps): ReactElement {
  const { isNarrow, isVeryNarrow, fontScale } = useLayout();
  const inputWidth = caption === undefined ? INPUT_WIDTH : INPUT_WIDTH_BESIDE_CAPTION;
  const captionText = caption !== undefined && (
    <AppText variant="caption" color="onSurfaceVariant">
      {caption}
    </AppText>
  );

  return (
    <View style={styles.container}>
      <View style={[styles.content, !isVeryNarrow && styles.row]}>
        <View style={[styles.heading, !isVeryNarrow && styles.rowHeading]}>
          {!isNarrow && <IconBox icon={icon} color={iconColor} />}
          <View style={styles.text}>
            <AppText aria-hidden variant="rowTitle">
              {field.label}
            </AppText>
            {!isVeryNarrow && captionText}
          </View>
        </View>
        <View style={!isVeryNarrow && { width: inputWidth * fontScale }}>
          <NumberInput {...field} />
        </View>
        {isVeryNarrow && captionText}
      </View>
      <FieldErrorText field={field} action={errorAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.lg, paddingVertical: 10 },
  content: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rowHeading: { flexGrow: 1, width: 0, minHeight: size.control },
  text: { flex: 1 },
});
