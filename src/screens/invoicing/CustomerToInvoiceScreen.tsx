import { useLocalSearchParams, useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../core/base/format';
import { draftChosenJobs } from '../../core/billing/combined-invoices';
import { readJobsToInvoice, type UnbilledJob } from '../../core/billing/to-invoice';
import { readCustomer } from '../../core/contacts/customers';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { Checkbox, type ToggleProps } from '../../ui/Toggle';

/** Chooses which of one customer's finished jobs go on an invoice together. */
export function CustomerToInvoiceScreen() {
  const { id, through } = useLocalSearchParams<{ id: string; through?: string }>();
  const router = useRouter();
  const { run, pending } = useAction();
  const customer = useRead(readCustomer, id);
  const jobs = useRead(readJobsToInvoice, { customerIds: [id], through });
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const isChosen = (job: UnbilledJob) => !job.draftId && (ticks[job.id] ?? job.cents > 0);
  const chosen = jobs?.filter(isChosen).map((job) => job.id) ?? [];

  const draft = () =>
    run(async (store) => {
      const [first, ...others] = await store.write(draftChosenJobs, id, chosen);
      router.replace(
        others.length ? `/to-invoice/drafts?customerId=${id}` : `/document/edit?id=${first}`,
      );
    });

  return (
    <Screen
      title="To invoice"
      subtitle={customer?.name}
      scroll={false}
      footer={
        <Button
          kind="main"
          label={`Invoice ${counted(chosen.length, 'job')}`}
          disabled={chosen.length === 0}
          busy={pending}
          onPress={draft}
        />
      }
    >
      <List
        pages={{ items: jobs }}
        renderRow={(job) => (
          <JobChoice
            job={job}
            value={isChosen(job)}
            onChange={(ticked) => setTicks({ ...ticks, [job.id]: ticked })}
          />
        )}
        empty={
          <Empty
            icon={CircleCheck}
            title="Nothing to invoice"
            hint="Every completed job of theirs is billed."
          />
        }
      />
    </Screen>
  );
}

function JobChoice({
  job,
  ...tick
}: { job: UnbilledJob } & Pick<ToggleProps, 'value' | 'onChange'>) {
  const router = useRouter();
  const format = useFormat();
  const day = job.scheduledOn ? format.day(job.scheduledOn) : 'No date';
  if (job.draftId) {
    return (
      <Row
        title={day}
        detail={job.title}
        badge={<Badge label="Drafted" />}
        onPress={() => router.push(`/document/edit?id=${job.draftId}`)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Stack fill>
        <Checkbox
          {...tick}
          label={`${day} · ${job.cents ? format.money(job.cents) : 'No price'}`}
          hint={job.title}
        />
      </Stack>
      <IconButton
        label={`Open ${job.title}`}
        icon={ChevronRight}
        ink="muted"
        onPress={() => router.push(`/job/${job.id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
});
