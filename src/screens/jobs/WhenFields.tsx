import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { JobToEdit } from '../../core/jobs/job-form';
import { describeMinutes } from '../../core/jobs/time';
import type { Form } from '../../hooks/useFormValues';
import { useDialog } from '../../ui/Dialog';
import { PickerField } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { ClashWarning } from '../schedule/ClashWarning';
import { FormChoice, FormDate, FormNumber, FormTime, useField } from '../shared/form/fields';

const NO_LENGTH = 'Not set';
const LENGTHS = [null, 15, 30, 45, 60, 90, 120, 180, 240, 360, 480].map((minutes) => ({
  minutes,
  label: minutes ? describeMinutes(minutes) : NO_LENGTH,
}));
const FREQUENCIES = [
  { value: null, label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

export function WhenFields({ form }: { form: Form<JobToEdit> }) {
  const dialog = useDialog();
  const [length] = useField(form, 'lengthMinutes');
  const [jobId, scheduledOn, scheduledTime] = useWatch({
    control: form.control,
    name: ['id', 'scheduledOn', 'scheduledTime'],
  });
  const chooseLength = () =>
    dialog.menu(
      'Length',
      LENGTHS.map(({ label, minutes }) => ({ label, onPress: () => length.onChange(minutes) })),
    );

  return (
    <>
      <FormDate form={form} name="scheduledOn" label="Date" none="No date" showJobs />
      <Inline gap="md" align="flex-start">
        <Stack fill>
          <FormTime form={form} name="scheduledTime" label="Time" none="Any time" />
        </Stack>
        <Stack fill>
          <PickerField
            label="Length"
            value={length.value ? describeMinutes(length.value) : null}
            placeholder={NO_LENGTH}
            error={length.error}
            onPress={chooseLength}
          />
        </Stack>
      </Inline>
      <ClashWarning
        jobId={jobId}
        scheduledOn={scheduledOn}
        scheduledTime={scheduledTime}
        lengthMinutes={length.value}
      />
    </>
  );
}

export function RepeatFields({ form }: { form: Form<JobToEdit> }) {
  const { freq, interval } = useWatch({ control: form.control, name: 'recurrence' });
  // A job that no longer repeats no longer needs a date.
  const { clearErrors } = form;
  useEffect(() => {
    if (!freq) clearErrors('scheduledOn');
  }, [clearErrors, freq]);
  return (
    <>
      <FormChoice form={form} name="recurrence.freq" label="Repeat" options={FREQUENCIES} />
      {freq && (
        <Inline gap="md" align="flex-start">
          <Stack fill>
            <FormNumber
              form={form}
              name="recurrence.interval"
              label="Every"
              unit="whole"
              suffix={(freq === 'weekly' ? 'week' : 'month') + (interval === 1 ? '' : 's')}
            />
          </Stack>
          <Stack fill>
            <FormDate form={form} name="recurrence.until" label="Until" none="No end" />
          </Stack>
        </Inline>
      )}
    </>
  );
}
