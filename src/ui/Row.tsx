import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { size, space, type Ink } from './theme';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  /** Pieces are joined with a dot, and empty ones left out. */
  detail?: string | null | (string | null | undefined | false)[];
  icon?: Glyph;
  ink?: Ink;
  /** An amount or a count, on the right. */
  value?: string | null;
  /** Goes on the right, under the value. */
  badge?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, detail, icon, ink, value, badge, onPress }: RowProps) {
  const caption = [detail]
    .flat()
    .filter(Boolean)
    .join(' · ')
    .replace(/\s*\n\s*/g, ', ');
  const content = (
    <>
      {icon && <Icon glyph={icon} ink={ink ?? 'muted'} />}
      <View style={styles.body}>
        <View style={styles.leading}>
          <Text variant="strong" ink={ink} lines={3}>
            {title}
          </Text>
          {caption !== '' && (
            <Text variant="caption" lines={3}>
              {caption}
            </Text>
          )}
        </View>
        {value || badge ? (
          <View style={styles.trailing}>
            {value ? (
              <Text variant="strong" align="right">
                {value}
              </Text>
            ) : null}
            {badge}
          </View>
        ) : null}
      </View>
      {onPress && !ink && !value && !badge && <Icon glyph={ChevronRight} ink="muted" size={20} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A label and its value on one line, or on two when they do not fit. Empty values draw nothing. */
export function Fact({
  label,
  value,
  strong,
}: {
  label: string;
  value?: string | null;
  strong?: boolean;
}) {
  if (!value) return null;
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.fact}>
      <Text variant={strong ? 'heading' : 'body'} ink={strong ? 'ink' : 'muted'}>
        {label}
      </Text>
      <View style={styles.factValue}>
        <Text variant={strong ? 'heading' : 'body'} align="right">
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // A value too wide to leave the title its share drops below it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  factValue: { flexGrow: 1, flexShrink: 1 },
});
