import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DateTimePickerProps } from '../dateTimePicker';

/** The native control shows an out-of-range value as the nearest limit, and reports no change. */
function clampDate({ value, minimumDate, maximumDate }: DateTimePickerProps): Date {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
}

/** iOS supplies only the control, so this adds a dialog in the system's own style. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(() => clampDate(props));
  const accentColor = PlatformColor('AccentColor');

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View style={styles.dialog} onAccessibilityEscape={onCancel}>
          <Text role="heading" style={styles.title} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selection}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelection(date)}
          />
          <View style={styles.actions}>
            <Button title="Cancel" color={accentColor} onPress={onCancel} />
            <Button title="Done" color={accentColor} onPress={() => onConfirm(selection)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  dialog: {
    alignItems: 'center',
    padding: 12,
    borderRadius: 20,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  title: { paddingVertical: 8, fontSize: 17, fontWeight: '600', color: PlatformColor('label') },
  actions: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
