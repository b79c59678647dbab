import { useRouter } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { describeMatch, MATCH_FIELDS, type MatchField } from '../../core/contacts/duplicate-keys';
import { listDuplicatePairs } from '../../core/contacts/duplicate-pairs';
import { usePages } from '../../hooks/useRead';
import { Filter } from '../../ui/Choice';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen, Toolbar } from '../../ui/Screen';
import { mergePath } from './record-routes';

const FILTERS: { value: readonly MatchField[]; label: string }[] = [
  { value: MATCH_FIELDS, label: 'All' },
  ...MATCH_FIELDS.map((field) => ({ value: [field], label: describeMatch([field]) })),
];

export function DuplicatesScreen() {
  const router = useRouter();
  const [fields, setFields] = useState<readonly MatchField[]>(MATCH_FIELDS);
  return (
    <Screen title="Duplicates" scroll={false}>
      <Toolbar>
        <Filter label="What matches" options={FILTERS} value={fields} onChange={setFields} />
      </Toolbar>
      <List
        pages={usePages(listDuplicatePairs, fields)}
        renderRow={({ older, newer, fields: matched }) => (
          <Row
            title={older.name === newer.name ? older.name : `${older.name} and ${newer.name}`}
            detail={[
              describeMatch(matched),
              older.kind === newer.kind ? `Two ${older.kind}s` : 'A lead and a customer',
            ]}
            onPress={() => router.push(mergePath(older, newer))}
          />
        )}
        empty={
          <Empty
            icon={Merge}
            title="No duplicates found"
            hint="Leads and customers that share an email, a phone or a name would show here."
          />
        }
      />
    </Screen>
  );
}
