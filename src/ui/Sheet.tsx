import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';
import { contentWidth, radius, space, useColors } from './theme';

interface SheetProps {
  title: string;
  open: boolean;
  onClose: () => void;
  /** Runs once the sheet has gone. Until then iOS will not present anything else. */
  onClosed?: () => void;
  /** Full height and no scrolling of its own, for a `List`. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({ title, open, onClose, onClosed, tall, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  // Only iOS reports the end of a dismissal, and only iOS needs the wait.
  const waitsForDismissal = Platform.OS === 'ios';
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (open && !waitsForDismissal) return () => reportClosed();
  }, [open, waitsForDismissal]);

  return (
    <Modal
      aria-label={title}
      visible={open}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={waitsForDismissal ? onClosed : undefined}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ flexGrow: tall ? 0 : 1, minHeight: insets.top + space.xxl }}
          />
          <View
            style={[
              styles.sheet,
              tall && styles.fill,
              { backgroundColor: colors.ground, paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.header}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </View>
            {tall ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    ...contentWidth,
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
