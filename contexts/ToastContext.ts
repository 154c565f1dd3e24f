import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Also dismisses the toasts that offer an action, whose data no longer exists. */
  replacesAll?: boolean;
}

export const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** The height that the visible toasts take, so that a floating button can move above them. */
export const ToastHeightContext = createContext(0);

/** Returns a function that shows a message for five seconds, also across navigation. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast was called outside ToastProvider');
  return showToast;
}
