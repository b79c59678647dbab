import { useState } from 'react';
import type { Reader } from '../../core/db/store';
import { readRecord } from '../../core/records/archive';
import { asOwner, type Owner } from '../../core/timeline/owner';
import { useRead } from '../../hooks/useRead';
import { PickerField, type Labelled } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { RecordSearch } from './RecordSearch';

interface RecordFieldProps extends Labelled {
  value: Owner | undefined;
  onChange: (owner: Owner) => void;
}

const readChosen = async (r: Reader, owner?: Owner) => owner && readRecord(r, owner);

/** Chooses a lead, a customer or a job. */
export function RecordField({ value, onChange, ...frame }: RecordFieldProps) {
  const chosen = useRead(readChosen, value);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField {...frame} value={chosen?.name} onPress={() => setOpen(true)} />
      <Sheet title="Choose a record" open={open} onClose={() => setOpen(false)}>
        <RecordSearch
          label="Search leads, customers and jobs"
          kinds={['customer', 'lead', 'job']}
          autoFocus
          onPick={(record) => {
            onChange(asOwner(record));
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
