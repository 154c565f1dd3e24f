import type { LucideIcon } from 'lucide-react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../theme/tones';

interface SettingsRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function SettingsRow({ icon, tone, ...rowProps }: SettingsRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      titleColor={tone === 'danger' ? 'danger' : undefined}
      {...rowProps}
    />
  );
}
