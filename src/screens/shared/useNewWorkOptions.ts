import { useRouter } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import { useStartDocument } from '../documents/useStartDocument';
import { RECORD_KINDS } from '../records/record-routes';

/** The entries that every "New" menu has. */
export function useNewWorkOptions(start: { customerId?: string } = {}) {
  const router = useRouter();
  const startDocument = useStartDocument();
  return [
    { ...RECORD_KINDS.job, onPress: () => router.push({ pathname: '/job/edit', params: start }) },
    { label: 'Quote', icon: FilePen, onPress: () => startDocument({ ...start, type: 'quote' }) },
    {
      label: 'Invoice',
      icon: FileText,
      onPress: () => startDocument({ ...start, type: 'invoice' }),
    },
  ];
}
