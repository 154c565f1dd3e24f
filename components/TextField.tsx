import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field, FIELD_BOX_CLASS_NAME, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  className,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View
        className={clsx(
          FIELD_BOX_CLASS_NAME,
          error === undefined ? validBorderClassName : 'border-danger',
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
