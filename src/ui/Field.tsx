import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: Labelled & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <Text variant="label" ink="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  paragraph: { multiline: true, scrollEnabled: false },
  address: { multiline: true, scrollEnabled: false, autoCapitalize: 'words', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface FieldProps extends Labelled {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Chooses the keyboard. */
  kind?: keyof typeof KINDS;
  placeholder?: string;
  suffix?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function Field({
  label,
  hint,
  error,
  onChange,
  onBlur,
  kind = 'text',
  suffix,
  ...input
}: FieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.danger : focused ? colors.accent : colors.outline;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          { backgroundColor: colors.card, borderColor: edge, outlineColor: edge },
          focused && fieldStyles.focused,
        ]}
      >
        <TextInput
          {...KINDS[kind]}
          {...input}
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          placeholderTextColor={colors.hint}
          maxFontSizeMultiplier={2}
          style={[
            fieldStyles.input,
            { color: colors.ink },
            'multiline' in KINDS[kind] && fieldStyles.growing,
          ]}
        />
        {suffix ? <Text ink="muted">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}

interface PickerFieldProps extends Labelled {
  value: string | null | undefined;
  placeholder?: string;
  icon?: Glyph;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a sheet to choose from. */
export function PickerField({
  value,
  placeholder = 'Choose',
  icon = ChevronDown,
  disabled,
  onPress,
  ...frame
}: PickerFieldProps) {
  const colors = useColors();
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${value ?? placeholder}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          fieldStyles.box,
          {
            backgroundColor: colors.card,
            borderColor: frame.error ? colors.danger : colors.outline,
          },
        ]}
      >
        <View style={fieldStyles.value}>
          <Text ink={value ? 'ink' : 'muted'}>{value ?? placeholder}</Text>
        </View>
        {!disabled && <Icon glyph={icon} ink="muted" size={20} />}
      </Touchable>
    </FieldFrame>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  growing: { minHeight: 66, textAlignVertical: 'top' },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: space.md,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  value: { flex: 1, paddingVertical: space.md },
});
