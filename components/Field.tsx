import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export const FIELD_BOX_CLASS_NAME =
  'min-h-[50px] flex-row items-center gap-2 rounded-tile border bg-surface px-3.5';

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden variant="caption" font="semibold" color="textMuted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" font="semibold" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Two fields side by side, or one above the other where the text is large. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-4' : 'flex-row gap-3'}>
      <View className={clsx(!isStacked && 'flex-1')}>{first}</View>
      <View className={clsx(!isStacked && 'flex-1')}>{second}</View>
    </View>
  );
}
