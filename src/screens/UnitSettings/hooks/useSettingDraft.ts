import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import type { ErrorMessage } from '@/components/ui/field/useVisibleError';
import type { FieldError } from '@/domain/fieldError';
import type { Quantity } from '@/domain/limits';
import { parseSetting } from '@/domain/parseField';
import type { FeedValues } from '@/domain/settings';
import { describeError } from '@/format/fieldMessages';
import { formatExactQuantity } from '@/format/figures';
import { QUANTITY_LABELS } from '@/format/ranges';

interface SettingDraftOptions {
  quantity: 'aminoGPer100' | 'lipidPct' | keyof FeedValues;
  savedText: string;
  /** False while the field is hidden, which ends editing as leaving the screen does. */
  isFieldShown?: boolean;
  onSave: (text: string) => void;
}

function describeDraftError(
  error: FieldError,
  quantity: Quantity,
  savedText: string,
): ErrorMessage {
  const message = describeError(error);
  const savedValue = formatExactQuantity(savedText, QUANTITY_LABELS[quantity].unit);
  return { ...message, text: `${message.text}. Still using ${savedValue}` };
}

/** Holds a setting's typed text, and saves it only when editing ends with a valid value. */
export function useSettingDraft({
  quantity,
  savedText,
  isFieldShown = true,
  onSave,
}: SettingDraftOptions): NumberInputProps {
  const [text, setText] = useState(savedText);
  const isEditable = useIsFocused() && isFieldShown;
  const parsed = parseSetting(text, quantity);

  function saveDraft(): void {
    if (parsed.ok && parsed.value !== savedText) onSave(parsed.value);
  }

  // Editing can end without a blur: the input unmounts, or Android's back button hides the keyboard.
  const endEditing = useEffectEvent(saveDraft);
  useEffect(() => {
    if (!isEditable) endEditing();
    const subscription = Keyboard.addListener('keyboardDidHide', () => endEditing());
    return () => subscription.remove();
  }, [isEditable]);

  return {
    label: QUANTITY_LABELS[quantity].name,
    unit: QUANTITY_LABELS[quantity].unit,
    text,
    error: parsed.error && describeDraftError(parsed.error, quantity, savedText),
    onChangeText: setText,
    onBlur: saveDraft,
  };
}
