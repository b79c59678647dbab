import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { IconButton } from './Button';
import { fieldStyles } from './Field';
import { Icon } from './Icon';
import { useColors } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View
      style={[
        fieldStyles.box,
        { backgroundColor: colors.card, borderColor: colors.outline, paddingRight: 0 },
      ]}
    >
      <Icon glyph={Search} ink="muted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[fieldStyles.input, { color: colors.ink }]}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon={X} ink="muted" onPress={() => onChange('')} />
      )}
    </View>
  );
}
