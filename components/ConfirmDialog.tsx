import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** A question with two answers, open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  return (
    <Overlay label={title} onClose={onCancel} className="justify-center px-6">
      <SlideIn distance={24} style={{ maxHeight: '85%' }}>
        <ScrollView
          className="rounded-sheet border border-border bg-background"
          contentContainerClassName="gap-2 p-5"
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {children}
          <View className="mt-3 gap-2">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isPending}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              isDisabled={isPending}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </SlideIn>
    </Overlay>
  );
}
