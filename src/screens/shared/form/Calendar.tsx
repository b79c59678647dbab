import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { View } from 'react-native';
import { shiftDate, startOf, type CalendarDate } from '../../../core/base/calendar';
import { useFormat } from '../../../hooks/app';
import { IconButton } from '../../../ui/Button';
import { Inline, Stack } from '../../../ui/layout';
import { Compact, Text } from '../../../ui/Text';
import { size, space } from '../../../ui/theme';
import { DayGrid, useWeeks, type DayPicking } from './DayGrid';

interface CalendarProps extends DayPicking {
  /** Any day of the month to show. */
  month: CalendarDate;
  onMonthChange: (month: CalendarDate) => void;
}

// Always six weeks tall, so the arrows stay under the thumb from month to month.
const HEIGHT = 6 * size.target + space.xl;

export function Calendar({ month, onMonthChange, ...picking }: CalendarProps) {
  const format = useFormat();
  const first = startOf('month', month);
  const turn = (months: number) => () => onMonthChange(shiftDate(first, { months }));

  return (
    <Stack gap="none">
      <Inline gap="none">
        <IconButton label="Previous year" icon={ChevronsLeft} ink="muted" onPress={turn(-12)} />
        <IconButton label="Previous month" icon={ChevronLeft} onPress={turn(-1)} />
        <Stack fill>
          <Compact>
            <Text variant="strong" align="center">
              {format.month(first)}
            </Text>
          </Compact>
        </Stack>
        <IconButton label="Next month" icon={ChevronRight} onPress={turn(1)} />
        <IconButton label="Next year" icon={ChevronsRight} ink="muted" onPress={turn(12)} />
      </Inline>
      <View style={{ minHeight: HEIGHT }}>
        <DayGrid {...picking} weeks={useWeeks('month', first)} />
      </View>
    </Stack>
  );
}
