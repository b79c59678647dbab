import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { ReminderPermission } from '../../core/base/services/reminders';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { Banner } from '../../ui/Banner';

/** Says so when follow-ups will not raise a notification on time, and offers the way to mend it. */
export function ReminderBanner() {
  const { reminders } = useDevice();
  const { run } = useAction();
  const [permission, setPermission] = useState<ReminderPermission>('granted');

  useFocusEffect(
    useCallback(() => {
      const check = () => void reminders.permission().then(setPermission);
      check();
      const resume = AppState.addEventListener('change', check);
      return () => resume.remove();
    }, [reminders]),
  );

  const onPress = () => run(async () => setPermission(await reminders.requestPermission()));
  if (permission === 'granted') return null;
  if (permission === 'inexact') {
    return (
      <Banner
        message="This phone may deliver reminders late."
        action={{ label: 'Allow exact times', onPress }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      message="Reminders are off. Follow-ups still show here, but the phone will not alert you."
      action={{ label: 'Turn on reminders', onPress }}
    />
  );
}
