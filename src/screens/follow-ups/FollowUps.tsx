import { useRouter } from 'expo-router';
import { listFollowUpsOf } from '../../core/follow-ups/follow-up-list';
import { saveFollowUp } from '../../core/follow-ups/follow-ups';
import { offerReminders } from '../../core/follow-ups/reminder-sync';
import { quickTimes, type Due } from '../../core/follow-ups/times';
import type { Owner } from '../../core/timeline/owner';
import { useDevice, useNow } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { usePages } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ChipRow } from '../../ui/ChipRow';
import { Chip } from '../../ui/Choice';
import { InlineList } from '../../ui/List';
import { FollowUpRow } from './FollowUpRow';

/** A record's open follow-ups, and one-tap times for setting another. */
export function FollowUps({ owner }: { owner: Owner }) {
  const router = useRouter();
  const device = useDevice();
  const now = useNow();
  const { run } = useAction();
  const followUps = usePages(listFollowUpsOf, owner);

  const add = (due: Due) =>
    run(async (store) => {
      await store.write(saveFollowUp, { owner, ...due });
      await offerReminders(device);
    });
  const pickTime = () => router.push({ pathname: '/follow-up/edit', params: owner });

  return (
    <Section
      title="Follow-ups"
      action={<Button kind="quiet" label="Pick a time" onPress={pickTime} />}
    >
      <InlineList
        pages={followUps}
        renderRow={(followUp) => <FollowUpRow followUp={followUp} />}
        empty={<></>}
      />
      <ChipRow>
        {quickTimes(now).map(({ label, due }) => (
          <Chip key={label} label={label} onPress={() => add(due)} />
        ))}
      </ChipRow>
    </Section>
  );
}
