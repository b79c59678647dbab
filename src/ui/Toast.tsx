import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { contentWidth, radius, size, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  /** Usually Undo. */
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = { plain: 3000, withAction: 8000 };
/** Clears a tab bar with a main action above it. */
const LIFT = 148;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export const useToast = () => use(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const { ink } = useColors();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: bottom + LIFT }]}>
          <View role="status" style={[styles.toast, { backgroundColor: ink }]}>
            <View style={styles.message}>
              <Text variant="label" ink="ground">
                {toast.message}
              </Text>
            </View>
            {toast.action && (
              <Touchable onPress={act} style={styles.action}>
                <Text variant="strong" ink="ground">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

// Taps pass through everything but the action, so a toast never blocks the screen.
const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    ...contentWidth,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  action: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.lg },
});
