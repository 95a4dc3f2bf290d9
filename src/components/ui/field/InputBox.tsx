import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TEXT_VARIANTS, type TextVariant } from '@/theme/textStyles';
import { radius, size, space } from '@/theme/tokens';
import { ColorSchemeContext, usePalette } from '@/theme/usePalette';

interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  value: string;
  variant: TextVariant;
  isInvalid?: boolean;
  suffix?: ReactNode;
  onBlur?: () => void;
}

/** An outlined text input. A press anywhere in the box, the suffix included, focuses it. */
export function InputBox({
  variant,
  isInvalid = false,
  suffix,
  style,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const colorScheme = use(ColorSchemeContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const { style: textStyle, maxScale } = TEXT_VARIANTS[variant];
  const validOutlineColor = isFocused ? palette.accent : palette.fieldOutline;
  const outlineStyle = {
    borderColor: isInvalid ? palette.danger : validOutlineColor,
    borderWidth: isInvalid || isFocused ? 2 : 1,
  };

  function focusInput(): void {
    // Android's back button hides the keyboard without a blur, and focus() then does nothing.
    if (isFocused) KeyboardController.setFocusTo('current');
    else inputRef.current?.focus();
  }

  function handleFocus(): void {
    setIsFocused(true);
    // iOS applies selectTextOnFocus only to a focus() call, so not when Next moves the focus.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
      inputRef.current?.setSelection(0, inputProps.value.length);
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[styles.box, { backgroundColor: isInvalid ? palette.dangerContainer : palette.field }]}
    >
      {/* An overlay, so that a change of border width does not move the text. */}
      <View style={[styles.outline, outlineStyle]} />
      <TextInput
        ref={inputRef}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={maxScale}
        cursorColor={palette.accent}
        placeholderTextColor={palette.onSurfaceVariant}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, textStyle, { color: palette.onSurface }, style]}
        {...inputProps}
      />
      {suffix}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xs,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  outline: { position: 'absolute', inset: 0, borderRadius: radius.field, pointerEvents: 'none' },
  input: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
