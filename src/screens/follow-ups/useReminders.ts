import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { findFollowUp } from '../../core/follow-ups/follow-up-list';
import { createReminderSync } from '../../core/follow-ups/reminder-sync';
import { ownerOf } from '../../core/timeline/owner';
import { useDevice, useStore } from '../../hooks/app';
import { useMonitoring } from '../../hooks/monitoring';
import { useToast } from '../../ui/Toast';
import { recordPath } from '../records/record-routes';

/** Keeps the phone's notifications true to the follow-ups, and opens the record of one that is tapped. */
export function useReminders() {
  const store = useStore();
  const device = useDevice();
  const router = useRouter();
  const toast = useToast();
  const { report } = useMonitoring();

  useEffect(() => {
    const reconcile = createReminderSync(store, device);
    const sync = () =>
      void reconcile().catch((error: unknown) => {
        report(error);
        toast({ message: 'Reminders could not be updated.' });
      });
    sync();
    const resume = AppState.addEventListener('change', (state) => state === 'active' && sync());
    const stopListening = store.onCommit(sync);
    return () => {
      resume.remove();
      stopListening();
    };
  }, [store, device, toast, report]);

  // The record is looked up now, since it may have been converted or merged in the meantime.
  const openRecord = useEffectEvent(async (id: string) => {
    const followUp = await store.read(findFollowUp, id);
    if (followUp) router.push(recordPath(ownerOf(followUp)));
    else toast({ message: 'That follow-up has been deleted.' });
  });
  useEffect(() => device.reminders.onOpened((id) => void openRecord(id)), [device]);
}
