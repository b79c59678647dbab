import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { readRecord } from '../../core/records/archive';
import { identify, type Owner } from '../../core/timeline/owner';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';
import { useLeaveRecord } from '../shared/useLeaveRecord';
import { mergePath } from './record-routes';
import { useArchiving } from './useArchiving';

/** The last entries of a record's menu, and the banner to show while it is archived. */
export function useRecordActions(owner: Owner, { isConverted = false } = {}) {
  const record = useRead(readRecord, owner);
  const { archive, restore, remove } = useArchiving();
  const router = useRouter();
  const leaveRecord = useLeaveRecord();
  // The screen behind a customer's may be one of their jobs or leads, which go with them.
  const leave = 'customerId' in owner ? () => router.dismissTo('/customers') : leaveRecord;
  const restoring = { label: 'Restore', icon: ArchiveRestore, onPress: () => restore(owner) };

  const { kind, id } = identify(owner);
  // A converted lead is merged through its customer.
  const canMerge = record && !record.merged && !isConverted;
  const merging = kind !== 'job' &&
    canMerge && {
      label: 'Merge duplicate',
      icon: Merge,
      onPress: () => router.push(mergePath({ kind, id })),
    };

  return {
    options: [
      merging,
      record?.archived
        ? restoring
        : { label: 'Archive', icon: Archive, onPress: () => archive(owner) },
      { label: 'Delete', icon: Trash, destructive: true, onPress: () => remove(owner, leave) },
    ],
    banner: record?.archived ? (
      <Banner
        tone="warning"
        message={
          record.merged
            ? `This ${record.kind} was merged into another record, which now holds its history.`
            : `This ${record.kind} is archived, so it is hidden from lists and search.`
        }
        action={restoring}
      />
    ) : null,
  };
}
