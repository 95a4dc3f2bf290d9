import { useState, type ReactElement } from 'react';

import { estimateFigureWidth } from '@/theme/textStyles';
import { useLayout } from '@/theme/useLayout';

import { AppText } from '../AppText';
import { InputBox } from './InputBox';
import { useTypingSelector } from './typingStore';
import { useVisibleError, type ErrorMessage } from './useVisibleError';

const SPOKEN_UNITS = {
  '%': 'percent',
  'g/100 mL': 'grams per 100 millilitres',
  hours: 'hours',
  'kcal/100 mL': 'kilocalories per 100 millilitres',
  kg: 'kilograms',
  'mg/kg/min': 'milligrams per kilogram per minute',
  mL: 'millilitres',
  'mL/day': 'millilitres per day',
  'mL/h': 'millilitres per hour',
  'mL/kg/day': 'millilitres per kilogram per day',
};

/** Longer text is set in smaller type, so that it still fits a half-width field. */
const MAX_LARGE_TEXT_LENGTH = 7;

export interface NumberInputProps {
  label: string;
  /** Names the row that the field belongs to, for screen readers. */
  rowName?: string;
  unit: keyof typeof SPOKEN_UNITS;
  text: string;
  error: ErrorMessage | undefined;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
}

/** A decimal input with its unit. It never rewrites, filters or truncates `text`. */
export function NumberInput({
  label,
  rowName,
  unit,
  text,
  error,
  autoFocus,
  onChangeText,
  onBlur,
}: NumberInputProps): ReactElement {
  const { fontScale } = useLayout();
  const visibleError = useVisibleError(text, error);
  const recordKeystroke = useTypingSelector((state) => state.recordKeystroke);
  const endTyping = useTypingSelector((state) => state.endTyping);
  const [isEdited, setIsEdited] = useState(false);

  const variant = text.length > MAX_LARGE_TEXT_LENGTH ? 'longField' : 'field';
  const textWidth = estimateFigureWidth(text, variant) * fontScale;

  function handleChangeText(nextText: string): void {
    setIsEdited(true);
    recordKeystroke();
    onChangeText(nextText);
  }

  function handleBlur(): void {
    setIsEdited(false);
    endTyping();
    onBlur?.();
  }

  return (
    <InputBox
      aria-label={[label, rowName, SPOKEN_UNITS[unit]].filter(Boolean).join(', ')}
      accessibilityHint={visibleError}
      variant={variant}
      value={text}
      keyboardType="decimal-pad"
      autoFocus={autoFocus}
      // The selection can be applied late (on Android, at the next layout pass). If that follows
      // a keystroke, the next keystroke replaces it.
      selectTextOnFocus={text !== '' && !isEdited}
      isInvalid={visibleError !== undefined}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      // The unit wraps under the number when the two do not fit on one line.
      style={{ width: textWidth }}
      suffix={
        <AppText aria-hidden variant="label" color="onSurfaceVariant">
          {unit}
        </AppText>
      }
    />
  );
}
