import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shiftDate } from '../../core/base/calendar';
import { useBusiness } from '../../hooks/app';
import { Button, IconButton } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { Compact, Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DayGrid, useWeeks, type DayPicking } from '../shared/form/DayGrid';

/** A week that unfolds into its month. */
export function ScheduleCalendar({
  selected,
  onSelect,
}: Pick<DayPicking, 'selected' | 'onSelect'>) {
  const { format, today } = useBusiness();
  const [span, setSpan] = useState<'week' | 'month'>('week');
  const [around, setAround] = useState(selected ?? today);
  const weeks = useWeeks(span, around);
  const otherSpan = span === 'week' ? 'month' : 'week';
  const turn = (by: number) => () => setAround(shiftDate(around, { [span]: by }));

  function select(date: string) {
    setAround(date);
    onSelect(date);
  }

  return (
    <Rows>
      <View style={styles.card}>
        <Compact>
          <Inline gap="none">
            <Touchable
              aria-label={`${format.month(around)}, show the ${otherSpan}`}
              onPress={() => setSpan(otherSpan)}
              style={styles.title}
            >
              <Text variant="strong">{format.month(around)}</Text>
              <Icon glyph={span === 'week' ? ChevronDown : ChevronUp} ink="muted" size={20} />
            </Touchable>
            {!weeks.flat().includes(today) && (
              <Button kind="quiet" label="Today" onPress={() => setAround(today)} />
            )}
            <IconButton label={`Previous ${span}`} icon={ChevronLeft} onPress={turn(-1)} />
            <IconButton label={`Next ${span}`} icon={ChevronRight} onPress={turn(1)} />
          </Inline>
        </Compact>
        <DayGrid showJobs weeks={weeks} selected={selected} onSelect={select} />
      </View>
    </Rows>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  title: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
  },
});
