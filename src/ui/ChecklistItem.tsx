import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from './Button';
import { FieldError, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { size, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Item {
  text: string;
  done: boolean;
}

interface ChecklistItemProps {
  label: string;
  value: Item;
  error?: string;
  autoFocus?: boolean;
  onChange: (value: Item) => void;
  onRemove: () => void;
}

/** A row to tick, with text that is edited in place. */
export function ChecklistItem({
  label,
  value,
  error,
  autoFocus,
  onChange,
  onRemove,
}: ChecklistItemProps) {
  const colors = useColors();
  const { text, done } = value;
  return (
    <Inline gap="none" align="flex-start">
      <Touchable
        role="checkbox"
        aria-label={text || label}
        aria-checked={done}
        onPress={() => onChange({ text, done: !done })}
        style={styles.tick}
      >
        <Icon glyph={done ? CircleCheck : Circle} ink={done ? 'success' : 'muted'} size={26} />
      </Touchable>
      <Stack gap="none" fill>
        <View>
          {/* An unseen copy of the text gives the input its height as the lines wrap. */}
          <View aria-hidden style={styles.sizer}>
            <Text>{`${text} `}</Text>
          </View>
          <TextInput
            multiline
            scrollEnabled={false}
            autoFocus={autoFocus}
            aria-label={label}
            value={text}
            onChangeText={(typed) => onChange({ text: typed, done })}
            maxFontSizeMultiplier={2}
            style={[
              fieldStyles.input,
              StyleSheet.absoluteFill,
              styles.input,
              { color: colors.ink },
            ]}
          />
        </View>
        <FieldError message={error} />
      </Stack>
      <IconButton label={`Remove ${label.toLowerCase()}`} icon={X} ink="muted" onPress={onRemove} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  tick: { width: size.target + 2, height: size.target, justifyContent: 'center', paddingLeft: 14 },
  sizer: { minHeight: size.target, paddingVertical: space.md, opacity: 0 },
  input: { paddingHorizontal: 0, lineHeight: 23, textAlignVertical: 'top' },
});
