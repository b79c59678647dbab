import FileText from 'lucide-react-native/icons/file-text';
import { listDocuments } from '../../core/billing/document-list';
import { usePages } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { InlineList } from '../../ui/List';
import { DocumentRow } from './DocumentRow';

export function ContactDocuments({
  owner,
}: {
  owner: { customerId: string } | { leadId: string };
}) {
  return (
    <InlineList
      pages={usePages(listDocuments, owner)}
      renderRow={(document) => <DocumentRow document={document} bySite />}
      empty={
        <Empty
          icon={FileText}
          title="No documents yet"
          hint="Start with a quote, and it will show here."
        />
      }
    />
  );
}
