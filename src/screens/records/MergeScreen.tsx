import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import type { ContactRef } from '../../core/contacts/contact-fields';
import { describeMatch } from '../../core/contacts/duplicate-keys';
import { findDuplicatesOfSaved } from '../../core/contacts/duplicates';
import { identify, type Owner } from '../../core/timeline/owner';
import { useRead } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen, useGoBack } from '../../ui/Screen';
import { useToast } from '../../ui/Toast';
import { RecordSearch } from '../search/RecordSearch';
import { useLeaveRecord } from '../shared/useLeaveRecord';
import { MergePreview } from './MergePreview';
import { describeKind, recordPath } from './record-routes';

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
  const router = useRouter();
  const toast = useToast();
  const leaveRecord = useLeaveRecord();
  const goBack = useGoBack();
  const [cameFromRecord] = useState(!otherId);

  function showKept(kept: Owner) {
    const open = () => router.push(recordPath(kept));
    toast({
      message: 'Merged',
      action: cameFromRecord ? undefined : { label: 'Open', onPress: open },
    });
    if (!cameFromRecord || identify(kept).id === id) return goBack();
    leaveRecord();
    open();
  }

  if (!otherId) return <ChooseDuplicate id={id} />;
  return <MergePreview pair={[toRef(kind, id), toRef(otherKind, otherId)]} onMerged={showKept} />;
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
