import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MAX_LABEL_LENGTH } from '@/domain/limits';

import { FieldLabel } from '../ui/field/FieldLabel';
import { InputBox } from '../ui/field/InputBox';

interface RowNameFieldProps {
  /** The row's name while `text` is empty. */
  defaultName: string;
  text: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

/** The user's own name for a fluid or a feed. */
export function RowNameField({
  defaultName,
  text,
  autoFocus,
  onChangeText,
}: RowNameFieldProps): ReactElement {
  return (
    <View>
      <FieldLabel>Name (optional)</FieldLabel>
      <InputBox
        aria-label={`Name (optional), ${defaultName}`}
        variant="textField"
        value={text}
        placeholder={defaultName}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      />
    </View>
  );
}
