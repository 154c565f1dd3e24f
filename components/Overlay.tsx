import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { ThemeScope, useScheme } from '../theme/ThemeScope';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Positions `children` in the window. */
  className: string;
  children: ReactNode;
}

/** A modal window over a dimmed backdrop. A tap outside and Android's back button close it. */
export function Overlay({ label, onClose, className, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={useScheme()}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={`flex-1 ${className}`}
        >
          {children}
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
