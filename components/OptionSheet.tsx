import Check from 'lucide-react-native/icons/check';
import type { Option } from '../utils/labels';
import { CardList } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one value. It closes on the choice. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <CardList>
        {options.map(option => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={option.value === value ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
