import { useRouter } from 'expo-router';
import { TYPE_LABELS } from '../../core/billing/wording';
import { DOCUMENT_TYPES } from '../../core/db/tables/billing';
import { documentNumber, readNumbering } from '../../core/settings/numbering';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Fact } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function Restored({ knowsNumbers }: { knowsNumbers: boolean }) {
  const router = useRouter();
  const numbering = useRead(readNumbering);
  const raise = () => router.push('/settings/profile?part=numbering');
  return (
    <Screen
      title="Your records are back"
      place="first"
      footer={<Button kind="main" label="Done" onPress={() => router.dismissTo('/')} />}
    >
      {numbering && (
        <Section title="Last numbers used">
          <Card>
            {DOCUMENT_TYPES.map((type) => {
              const { prefix, lastUsed } = numbering[type];
              const value = lastUsed ? documentNumber(prefix, lastUsed) : 'None';
              return <Fact key={type} label={TYPE_LABELS[type]} value={value} />;
            })}
          </Card>
        </Section>
      )}
      {knowsNumbers ? (
        <Text ink="muted">
          Numbering carries on from the highest that this phone has used, so no number is printed
          twice.
        </Text>
      ) : (
        <>
          <Banner
            tone="warning"
            message="If you issued anything after this backup was made, raise the next numbers so that none is printed twice."
          />
          <Button label="Raise the next numbers" onPress={raise} />
        </>
      )}
    </Screen>
  );
}
