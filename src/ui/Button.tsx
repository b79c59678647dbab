import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, size, space, useColors, type Ink } from './theme';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `main` button. */
  kind?: 'main' | 'plain' | 'quiet' | 'danger';
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of an `Inline`. */
  fill?: boolean;
}

const INKS = { main: 'onAccent', plain: 'ink', quiet: 'accent', danger: 'onAccent' } as const;

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  busy,
  disabled,
  fill,
}: ButtonProps) {
  const colors = useColors();
  const surface = {
    main: { backgroundColor: colors.accent, minHeight: size.mainAction },
    danger: { backgroundColor: colors.danger, minHeight: size.mainAction },
    plain: { backgroundColor: colors.card, borderColor: colors.outline, borderWidth: 1 },
    quiet: { paddingHorizontal: space.sm },
  }[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, surface, fill && styles.fill]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INKS[kind]]} />
      ) : (
        icon && <Icon glyph={icon} ink={INKS[kind]} size={20} />
      )}
      <Text variant="strong" ink={INKS[kind]} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  ink?: Ink;
  disabled?: boolean;
}

export function IconButton({ label, icon, ink, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
      <Icon glyph={icon} ink={ink} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  fill: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  iconButton: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
