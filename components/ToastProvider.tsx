import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { ShowToastContext, ToastHeightContext, type Toast } from '../contexts/ToastContext';
import { FLOATING_SHADOW } from '../theme/shadows';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './useListProps';

const TOAST_DURATION_MILLISECONDS = 5000;
const MAX_TOAST_COUNT = 3;

type VisibleToast = Toast & { id: number };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts, setToasts] = useState<VisibleToast[]>([]);
  const [stackHeight, setStackHeight] = useState(0);
  const nextIdRef = useRef(0);
  const bottom = useTabBarOffset() + TAB_BAR_HEIGHT + 20;

  const showToast = useCallback((toast: Toast) => {
    const id = nextIdRef.current++;
    // A toast with an action stays, so that a second delete does not end the first one's undo.
    setToasts(current =>
      [...current.filter(({ action }) => action && !toast.replacesAll), { ...toast, id }].slice(
        -MAX_TOAST_COUNT,
      ),
    );
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, []);

  const dismissToast = useCallback((id: number) => {
    setToasts(current => current.filter(toast => toast.id !== id));
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <ToastHeightContext value={toasts.length > 0 ? stackHeight : 0}>
        {children}
      </ToastHeightContext>
      {/* Always mounted, because it misses a keyboard that opened before it did. */}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className="absolute inset-0 justify-end px-4"
      >
        {toasts.length > 0 && (
          <View
            className="gap-2"
            style={{ marginBottom: bottom }}
            onLayout={event => {
              setStackHeight(event.nativeEvent.layout.height);
            }}
          >
            {toasts.map(toast => (
              <ToastCard key={toast.id} toast={toast} onDismiss={dismissToast} />
            ))}
          </View>
        )}
      </KeyboardAvoidingView>
    </ShowToastContext>
  );
}

function ToastCard({
  toast: { id, message, action },
  onDismiss,
}: {
  toast: VisibleToast;
  onDismiss: (id: number) => void;
}) {
  useEffect(() => {
    const timer = setTimeout(() => {
      onDismiss(id);
    }, TOAST_DURATION_MILLISECONDS);
    return () => {
      clearTimeout(timer);
    };
  }, [id, onDismiss]);

  return (
    <SlideIn distance={20}>
      <View
        role="status"
        style={FLOATING_SHADOW}
        className="min-h-[52px] flex-row items-center rounded-2xl border border-text-muted bg-text pl-4 pr-1"
      >
        <Text color="background" font="medium" className="flex-1 py-2.5 pr-3">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-11 justify-center px-3 active:opacity-60"
            onPress={() => {
              onDismiss(id);
              action.onPress();
            }}
          >
            <Text color="background" font="bold" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </SlideIn>
  );
}
