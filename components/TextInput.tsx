import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { FONTS } from '../theme/fonts';
import { useColors, useScheme } from '../theme/ThemeScope';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed text input in the app's type and colours. Its container shows the focus. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingHorizontal: 0,
          paddingVertical: 12,
          fontSize: 16,
          fontFamily: FONTS.medium,
          color: colors.text,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
