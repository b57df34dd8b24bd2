import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {Platform, Pressable, StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {typography} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {FieldFrame, FieldMessage, type FieldProps} from './FieldFrame';

const IS_ANDROID = Platform.OS === 'android';

export interface FieldHandle {
  focus(): void;
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<FieldHandle>;
  accessory?: ReactNode;
  onBlur?(): void;
}

export function TextField({
  ref,
  label,
  error,
  hint,
  fillColor,
  accessory,
  selectTextOnFocus = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({focus: focusInput}));

  function handleFocus(): void {
    setIsFocused(true);
    if (selectTextOnFocus && IS_ANDROID) {
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    }
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
        <FieldFrame
          label={label}
          error={error}
          fillColor={fillColor}
          accessory={accessory}
          isFocused={isFocused}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            // Android selects again at the next layout, so the second digit could replace the first.
            selectTextOnFocus={selectTextOnFocus && !IS_ANDROID}
            onFocus={handleFocus}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[styles.input, {color: colors.text}]}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 24, padding: 0, fontSize: typography.bodyLarge.fontSize},
});
