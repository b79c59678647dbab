import { buildCalendar } from '@marceloterreiro/flash-calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { StyleSheet, View } from 'react-native';
import { shiftDate, startOf, type CalendarDate } from '../../../core/base/calendar';
import { useBusiness, useDevice } from '../../../hooks/app';
import { IconButton } from '../../../ui/Button';
import { Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radius, size, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface CalendarProps {
  /** Any day of the month to show. */
  month: CalendarDate;
  onMonthChange: (month: CalendarDate) => void;
  selected: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  max?: CalendarDate;
}

// The library's own labels each build a new Intl formatter.
const noLabel = () => '';

export function Calendar({ month, onMonthChange, selected, onSelect, max }: CalendarProps) {
  const { format, today } = useBusiness();
  const colors = useColors();
  const first = startOf('month', month);
  const { weeksList } = buildCalendar({
    calendarMonthId: first,
    calendarFirstDayOfWeek: useDevice().locale.weekStartsOn,
    getCalendarDayFormat: noLabel,
    getCalendarWeekDayFormat: noLabel,
    getCalendarMonthFormat: noLabel,
  });
  const turn = (months: number) => () => onMonthChange(shiftDate(first, { months }));

  return (
    <Stack gap="none">
      <Inline gap="none">
        <IconButton label="Previous year" icon={ChevronsLeft} ink="muted" onPress={turn(-12)} />
        <IconButton label="Previous month" icon={ChevronLeft} onPress={turn(-1)} />
        <Stack fill>
          <Text variant="strong" align="center">
            {format.month(first)}
          </Text>
        </Stack>
        <IconButton label="Next month" icon={ChevronRight} onPress={turn(1)} />
        <IconButton label="Next year" icon={ChevronsRight} ink="muted" onPress={turn(12)} />
      </Inline>
      <Inline gap="none">
        {weeksList[0]?.map(({ id }) => (
          <Stack key={id} fill>
            <Text variant="small" ink="muted" align="center" lines={1}>
              {format.weekday(id)}
            </Text>
          </Stack>
        ))}
      </Inline>
      <View style={styles.weeks}>
        {weeksList.map((week) => (
          <Inline key={week[0]?.id} gap="none">
            {week.map(({ id, isDifferentMonth }) =>
              isDifferentMonth ? (
                <View key={id} style={styles.day} />
              ) : (
                <Touchable
                  key={id}
                  aria-label={format.longDay(id)}
                  disabled={max !== undefined && id > max}
                  onPress={() => onSelect(id)}
                  style={[
                    styles.day,
                    id === today && { backgroundColor: colors.accentSoft },
                    id === selected && { backgroundColor: colors.accent },
                  ]}
                >
                  <Text ink={id === selected ? 'onAccent' : 'ink'}>{Number(id.slice(8))}</Text>
                </Touchable>
              ),
            )}
          </Inline>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Always six weeks tall, so the arrows stay under the thumb from month to month.
  weeks: { minHeight: 6 * size.target },
  day: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
