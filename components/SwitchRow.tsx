import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../theme/ThemeScope';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.textMuted }}
          ios_backgroundColor={colors.textMuted}
          thumbColor="#FFFFFF"
        />
      }
    />
  );
}
