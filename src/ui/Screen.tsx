import { useRouter } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Compact, Text } from './Text';
import { contentWidth, size, space, useColors } from './theme';

/** For the focused field's error, or its first suggestion. */
const ROOM_BELOW_FIELD = 96;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab sits above the tab bar. Neither it nor a first screen has a way back. */
  place?: 'pushed' | 'tab' | 'first';
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a `List` does. It then gets no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Goes back, or Home when the screen was opened directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

/** Settles the header, safe areas, keyboard and scrolling for every screen. */
export function Screen({
  title,
  subtitle,
  place = 'pushed',
  actions,
  footer,
  scroll = true,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const [footerHeight, setFooterHeight] = useState(0);
  const isPushed = place === 'pushed';
  const bottomInset = place === 'tab' ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.ground,
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.header, !isPushed && styles.largeHeader]}>
        {isPushed && <IconButton label="Back" icon={ArrowLeft} onPress={goBack} />}
        <View style={styles.titles}>
          <Compact>
            <Text variant={isPushed ? 'heading' : 'title'} role="heading" lines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" lines={1}>
                {subtitle}
              </Text>
            ) : null}
          </Compact>
        </View>
        {actions}
      </View>

      {scroll ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          bottomOffset={footerHeight + ROOM_BELOW_FIELD}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentWidth]}>{children}</View>
      )}

      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} enabled={place !== 'tab'}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.ground }]}
          >
            <Compact>{footer}</Compact>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The side margins for controls above a `List`. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...contentWidth,
    minHeight: size.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
  },
  titles: { flex: 1, paddingVertical: space.sm, paddingRight: space.xs },
  largeHeader: { minHeight: 72, paddingLeft: space.lg },
  content: { ...contentWidth, gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: {
    ...contentWidth,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  toolbar: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
