import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { searchEverything } from '../../core/records/search';
import { asOwner } from '../../core/timeline/owner';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { DocumentRow } from '../documents/DocumentRow';
import { RECORD_KINDS, recordPath } from '../records/record-routes';
import { HitRow } from './HitRow';

const FIRST_FEW = 5;
const MORE = 20;
const HINT = 'Try a name, company, street, email, some phone digits, a job or a document number.';

export function SearchScreen() {
  const router = useRouter();
  const [{ text, limit }, setSearch] = useState({ text: '', limit: FIRST_FEW });
  // One more than is shown tells whether there are more.
  const { records = [], documents = [] } = useRead(searchEverything, text, limit + 1) ?? {};

  const section = (title: string, rows: ReactElement[]) =>
    rows.length > 0 && (
      <Section key={title} title={title}>
        <Rows>{rows.slice(0, limit)}</Rows>
        {rows.length > limit && (
          <Button
            kind="quiet"
            label="Show more"
            onPress={() => setSearch({ text, limit: limit + MORE })}
          />
        )}
      </Section>
    );

  return (
    <Screen title="Search">
      <SearchField
        label="Search everything"
        value={text}
        onChange={(typed) => setSearch({ text: typed, limit: FIRST_FEW })}
        autoFocus
      />
      {Object.entries(RECORD_KINDS).map(([kind, { label }]) =>
        section(
          `${label}s`,
          records
            .filter((hit) => hit.kind === kind)
            .map((hit) => (
              <HitRow
                key={hit.id}
                hit={hit}
                onPress={() => router.push(recordPath(asOwner(hit)))}
              />
            )),
        ),
      )}
      {section(
        'Documents',
        documents.map((document) => (
          <DocumentRow key={document.id} document={document} byCustomer />
        )),
      )}
      {records.length + documents.length === 0 && (
        <Empty
          icon={Search}
          title={text.trim() ? 'Nothing matches' : 'Find anything'}
          hint={HINT}
        />
      )}
    </Screen>
  );
}
