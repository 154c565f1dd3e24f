import type { Permission } from '../../platform/permissions';
import { updateControls } from '../controls';
import { useControl } from '../useControl';
import { Section } from './Section';

const PERMISSIONS: Permission[] = ['camera', 'microphone', 'notifications'];

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="flex h-9 cursor-pointer items-center justify-between">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
        className="h-6 w-10 cursor-pointer appearance-none rounded-full bg-border p-0.5 transition-colors before:block before:size-5 before:rounded-full before:bg-white before:shadow before:transition-transform checked:bg-primary checked:before:translate-x-4"
      />
    </label>
  );
}

function ControlSwitch({
  label,
  name,
}: {
  label: string;
  name: 'isOffline' | 'hasLargeText' | 'usesFakeParser';
}) {
  const isOn = useControl(name);
  return <Switch label={label} isOn={isOn} onChange={value => updateControls({ [name]: value })} />;
}

export function DeviceSection() {
  const deniedPermissions = useControl('deniedPermissions');

  function setDenied(permission: Permission, isDenied: boolean) {
    const others = deniedPermissions.filter(other => other !== permission);
    updateControls({ deniedPermissions: isDenied ? [...others, permission] : others });
  }

  return (
    <Section title="Device">
      <div>
        <ControlSwitch label="Go offline" name="isOffline" />
        {PERMISSIONS.map(permission => (
          <Switch
            key={permission}
            label={`Deny ${permission}`}
            isOn={deniedPermissions.includes(permission)}
            onChange={isDenied => setDenied(permission, isDenied)}
          />
        ))}
        <ControlSwitch label="Text at 200%" name="hasLargeText" />
        <ControlSwitch label="Use FakeParsingService" name="usesFakeParser" />
      </div>
    </Section>
  );
}
