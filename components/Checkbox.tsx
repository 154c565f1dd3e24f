import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { useDevice } from '../contexts/ServicesContext';
import { Icon } from './Icon';

/** The box alone, for a row or card that is itself the checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={clsx(
        'size-[26px] items-center justify-center rounded-[9px] border-2',
        isChecked ? 'border-primary bg-primary' : 'border-text-muted',
      )}
    >
      {isChecked && <Icon icon={Check} color="onPrimary" size={17} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  const { haptics } = useDevice();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        haptics.play('selection');
        onChange(!isChecked);
      }}
      className="size-11 items-center justify-center active:opacity-60"
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}
