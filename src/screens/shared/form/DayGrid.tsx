import { buildCalendar } from '@marceloterreiro/flash-calendar';
import { StyleSheet, View } from 'react-native';
import { startOf, type CalendarDate } from '../../../core/base/calendar';
import { counted } from '../../../core/base/format';
import { readBusyDays } from '../../../core/jobs/schedule';
import { useBusiness, useDevice, useFormat } from '../../../hooks/app';
import { useRead } from '../../../hooks/useRead';
import { Inline, Stack } from '../../../ui/layout';
import { Compact, Text } from '../../../ui/Text';
import { radius, size, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export interface DayPicking {
  selected: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  max?: CalendarDate;
  /** Marks each day with a dot for every job on it, up to three. */
  showJobs?: boolean;
}

/** Null stands for a day of another month. */
type Week = (CalendarDate | null)[];

const MAX_DOTS = 3;

// The library's own labels each build a new Intl formatter.
const noLabel = () => '';

/** The week or the month around a day, starting on the weekday that the phone's locale does. */
export function useWeeks(span: 'week' | 'month', around: CalendarDate): Week[] {
  const { weeksList } = buildCalendar({
    calendarMonthId: startOf('month', around),
    calendarFirstDayOfWeek: useDevice().locale.weekStartsOn,
    getCalendarDayFormat: noLabel,
    getCalendarWeekDayFormat: noLabel,
    getCalendarMonthFormat: noLabel,
  });
  return span === 'month'
    ? weeksList.map((week) => week.map((day) => (day.isDifferentMonth ? null : day.id)))
    : weeksList.map((week) => week.map((day) => day.id)).filter((week) => week.includes(around));
}

export function DayGrid({ weeks, showJobs, ...picking }: DayPicking & { weeks: Week[] }) {
  const format = useFormat();
  const busy = useRead(readBusyDays, showJobs ? weeks.flat().filter((date) => date !== null) : []);
  const wholeWeek = weeks.find((week) => week.every((date) => date !== null));
  return (
    <Compact>
      <Stack gap="none">
        <Inline gap="none">
          {wholeWeek?.map((date) => (
            <Stack key={date} fill>
              <Text variant="small" ink="muted" align="center" lines={1}>
                {format.weekday(date)}
              </Text>
            </Stack>
          ))}
        </Inline>
        {weeks.map((week, row) => (
          <Inline key={row} gap="none">
            {week.map((date, column) =>
              date ? (
                <Day key={column} {...picking} date={date} jobs={busy?.[date] ?? 0} />
              ) : (
                <View key={column} style={styles.day} />
              ),
            )}
          </Inline>
        ))}
      </Stack>
    </Compact>
  );
}

function Day({
  date,
  jobs,
  selected,
  onSelect,
  max,
}: DayPicking & { date: CalendarDate; jobs: number }) {
  const { format, today } = useBusiness();
  const colors = useColors();
  const isSelected = date === selected;
  const dot = [styles.dot, { backgroundColor: isSelected ? colors.onAccent : colors.accent }];
  return (
    <Touchable
      aria-label={format.longDay(date) + (jobs ? `, ${counted(jobs, 'job')}` : '')}
      accessibilityState={{ selected: isSelected }}
      disabled={max !== undefined && date > max}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === today && { backgroundColor: colors.accentSoft },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <Text variant={date === today ? 'strong' : 'body'} ink={isSelected ? 'onAccent' : 'ink'}>
        {Number(date.slice(8))}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(jobs, MAX_DOTS) }, (_, index) => (
          <View key={index} style={dot} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  dots: { position: 'absolute', bottom: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
