import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../../constants/theme';
import { useFocusOrder } from '../../../hooks/useFocusOrder';

interface FormInputProps extends TextInputProps {
  /** Receives the handle that react-hook-form uses to focus the first invalid field. */
  focusRef: Ref<{ focus(): void }>;
}

/** An unstyled text input with the app's keyboard, colours and return key. */
export function FormInput({ focusRef, style, ...props }: FormInputProps): ReactElement {
  const input = useRef<TextInput>(null);
  const focusNextInput = useFocusOrder(input);
  useImperativeHandle(focusRef, () => ({ focus: () => input.current?.focus() }), []);

  return (
    <TextInput
      ref={input}
      keyboardAppearance="dark"
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...(!props.multiline && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: focusNextInput,
      })}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The field's border shows focus, so the input draws no outline of its own.
  input: { minWidth: 0, padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
});
