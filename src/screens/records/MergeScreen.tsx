import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ContactRef } from '../../core/contacts/contact-fields';
import { describeMatch } from '../../core/contacts/duplicate-keys';
import { findDuplicatesOfSaved } from '../../core/contacts/duplicates';
import { useRead } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { RecordSearch } from '../search/RecordSearch';
import { MergePreview } from './MergePreview';
import { describeKind } from './record-routes';

const toRef = (kind: string | undefined, id: string): ContactRef => ({
  kind: kind === 'lead' ? 'lead' : 'customer',
  id,
});

export function MergeScreen() {
  const { kind, id, otherKind, otherId } = useLocalSearchParams<{
    kind: string;
    id: string;
    otherKind?: string;
    otherId?: string;
  }>();
  if (!otherId) return <ChooseDuplicate id={id} />;
  return <MergePreview pair={[toRef(kind, id), toRef(otherKind, otherId)]} />;
}

function ChooseDuplicate({ id }: { id: string }) {
  const router = useRouter();
  const likely = useRead(findDuplicatesOfSaved, id) ?? [];
  const choose = (other: ContactRef) =>
    router.setParams({ otherKind: other.kind, otherId: other.id });
  return (
    <Screen title="Merge with">
      <RecordSearch
        label="Search leads and customers"
        kinds={['customer', 'lead']}
        exceptId={id}
        onPick={choose}
      />
      {likely.length > 0 && (
        <Section title="Likely duplicates">
          <Rows>
            {likely.map((match) => (
              <Row
                key={match.id}
                title={match.name}
                detail={describeMatch(match.fields)}
                badge={<Badge label={describeKind(match)} />}
                onPress={() => choose(match)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
