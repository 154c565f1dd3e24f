import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { FONTS } from '../theme/fonts';
import { useColors } from '../theme/ThemeScope';
import type { Option } from '../utils/labels';
import { Button } from './Button';
import { Field, FIELD_BOX_CLASS_NAME, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Invisible, but not 0 on Android: TalkBack skips a view that is fully transparent. */
const OVERLAY_OPACITY = Platform.OS === 'android' ? 0.01 : 0;

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker: a wheel in a sheet on iOS, and elsewhere a menu that opens from the field. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label } = fieldProps;
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find(option => option.value === value)?.label ?? '';
  const closeWheel = () => {
    setIsWheelOpen(false);
  };

  const box = (
    <View aria-hidden className={`${FIELD_BOX_CLASS_NAME} border-border`}>
      <Text variant="label" font="medium" className="flex-1">
        {selectedLabel}
      </Text>
      <Icon icon={ChevronDown} color="textMuted" size={18} />
    </View>
  );

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => {
        onChange(selectedValue);
      }}
      itemStyle={{ color: colors.text, fontFamily: FONTS.medium }}
      style={isWheel ? undefined : [StyleSheet.absoluteFill, { opacity: OVERLAY_OPACITY }]}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <View>
          {box}
          {picker}
        </View>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel}`}
        className="active:opacity-60"
        onPress={() => {
          Keyboard.dismiss();
          setIsWheelOpen(true);
        }}
      >
        {box}
      </Pressable>
      {isWheelOpen && (
        <Sheet
          title={label}
          onClose={closeWheel}
          footer={<Button label="Done" onPress={closeWheel} />}
        >
          {picker}
        </Sheet>
      )}
    </Field>
  );
}
