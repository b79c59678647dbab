import { useState } from 'react';
import { searchRecords } from '../../core/records/search';
import type { RecordKind } from '../../core/timeline/owner';
import { useRead } from '../../hooks/useRead';
import { Rows } from '../../ui/Card';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { HitRow } from './HitRow';

const EACH_KIND = 10;

interface RecordSearchProps<Kind> {
  label: string;
  kinds: Kind[];
  /** Leaves out this record, and any lead that was converted to it. */
  exceptId?: string;
  autoFocus?: boolean;
  onPick: (record: { kind: Kind; id: string }) => void;
}

/** A search for choosing one record. */
export function RecordSearch<Kind extends RecordKind>({
  kinds,
  exceptId,
  onPick,
  ...field
}: RecordSearchProps<Kind>) {
  const [text, setText] = useState('');
  const hits = useRead(searchRecords, text, kinds, EACH_KIND)?.filter(
    ({ id, customerId }) => (customerId ?? id) !== exceptId,
  );
  return (
    <>
      <SearchField {...field} value={text} onChange={setText} />
      <Rows>
        {hits?.map((hit) => (
          <HitRow
            key={hit.id}
            hit={hit}
            labelled
            onPress={() => onPick({ kind: hit.kind as Kind, id: hit.id })}
          />
        ))}
      </Rows>
      {text !== '' && hits?.length === 0 && <Text variant="caption">Nothing matches.</Text>}
    </>
  );
}
