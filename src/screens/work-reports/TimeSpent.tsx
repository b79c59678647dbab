import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { Duration } from 'luxon';
import { useEffect, useState } from 'react';
import type { Timestamp } from '../../core/base/calendar';
import { secondsSince, stopTimer } from '../../core/jobs/time';
import type { ReportInput } from '../../core/jobs/work-reports';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import type { Form } from '../../hooks/useFormValues';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { DecimalField } from '../shared/form/DecimalField';
import { useField } from '../shared/form/fields';

/** Hours and minutes to type, and a timer that adds to them when it stops. */
export function TimeSpent({
  form,
  save,
}: {
  form: Form<ReportInput>;
  save: () => Promise<boolean>;
}) {
  const { now } = useDevice();
  const { run } = useAction();
  const [total] = useField(form, 'minutesSpent');
  const [timer] = useField(form, 'timerStartedAt');
  // 90 typed as minutes stays 90 on screen, until the timer changes the total.
  const [typed, setTyped] = useState({ hours: 0, minutes: 0 });
  const parts = Object.is(typed.hours * 60 + typed.minutes, total.value)
    ? typed
    : { hours: Math.floor(total.value / 60), minutes: total.value % 60 };

  const type = (part: keyof typeof parts) => (value: number | null) => {
    const next = { ...parts, [part]: value };
    setTyped(next);
    total.onChange(next.hours * 60 + next.minutes);
  };
  const toggle = () =>
    run(async () => {
      const moment = now().toISOString();
      const { minutesSpent } = stopTimer(form.getValues(), moment);
      // Unreadable hours would swallow what was timed. Saving marks them instead.
      if (!Number.isNaN(minutesSpent)) {
        total.onChange(minutesSpent);
        timer.onChange(timer.value ? null : moment);
      }
      await save();
    });

  return (
    <Section title="Time spent">
      <Card>
        <Inline gap="md" align="flex-start">
          <Stack fill>
            <DecimalField
              label="Hours"
              unit="whole"
              empty={0}
              placeholder="0"
              value={parts.hours}
              onChange={type('hours')}
            />
          </Stack>
          <Stack fill>
            <DecimalField
              label="Minutes"
              unit="whole"
              empty={0}
              placeholder="0"
              value={parts.minutes}
              onChange={type('minutes')}
            />
          </Stack>
        </Inline>
        <FieldError message={total.error} />
        <Inline gap="md" wrap>
          {timer.value ? <RunningTime since={timer.value} /> : null}
          <Button
            fill
            icon={timer.value ? Square : Play}
            label={timer.value ? 'Stop timer' : 'Start timer'}
            onPress={toggle}
          />
        </Inline>
      </Card>
    </Section>
  );
}

function RunningTime({ since }: { since: Timestamp }) {
  const { now } = useDevice();
  const [moment, setMoment] = useState(now);
  useEffect(() => {
    const ticking = setInterval(() => setMoment(now()), 1000);
    return () => clearInterval(ticking);
  }, [now]);
  const seconds = secondsSince(since, moment.toISOString());
  return (
    <Text variant="heading" ink="accent">
      {`+ ${Duration.fromObject({ seconds }, { locale: 'en-US' }).toFormat('h:mm:ss')}`}
    </Text>
  );
}
