import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { THEME_PREFERENCES, UNIT_SYSTEMS } from '../../domain/displaySettings';
import { useDisplayChoice } from '../../hooks/account/useDisplayChoice';
import { toOptions } from '../../utils/labels';

const THEME_OPTIONS = toOptions(THEME_PREFERENCES, {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
});
const UNIT_OPTIONS = toOptions(UNIT_SYSTEMS, { metric: 'Metric (g, ml)', us: 'US (oz, lb)' });

export function DisplayCard() {
  const { theme, unitSystem, updateDisplay } = useDisplayChoice();
  return (
    <Card className="gap-3.5 p-3.5">
      <Field label="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={value => updateDisplay({ theme: value })}
        />
      </Field>
      <Field label="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={unitSystem}
          onChange={value => updateDisplay({ unitSystem: value })}
        />
      </Field>
    </Card>
  );
}
