import { Card, Section } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { UsageSwitch } from './UsageSwitch';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Text ink="muted">
        The app has no account and no server. It sends your records nowhere unless you share them.
        An iPhone’s own iCloud backup includes them.
      </Text>
      <Card>
        <UsageSwitch />
      </Card>
      <Section title="Sent while this is on">
        <Text>
          The kind of each error and where in the app it happened, the names of the screens and
          features you use, the app’s version, and the phone’s model and system. They go to Sentry,
          a crash-reporting service.
        </Text>
      </Section>
      <Section title="Never sent">
        <Text>Names, addresses, amounts, notes, photos, or anything else you type or attach.</Text>
      </Section>
    </Screen>
  );
}
