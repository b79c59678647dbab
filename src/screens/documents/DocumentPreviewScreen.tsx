import { useLocalSearchParams } from 'expo-router';
import { readDocumentHead } from '../../core/billing/documents';
import { issueDocument } from '../../core/billing/issuing';
import type { Store } from '../../core/db/store';
import { readDocumentPage } from '../../core/printing/document-page';
import { useDevice } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { useDialog } from '../../ui/Dialog';
import { PreviewScreen } from '../shared/PreviewScreen';

export function DocumentPreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { files } = useDevice();
  const dialog = useDialog();

  async function offerToIssue(store: Store) {
    if ((await store.read(readDocumentHead, id)).status === 'Draft') {
      const answer = await dialog.choose({
        title: 'This is still a draft',
        options: [
          {
            label: 'Issue and share',
            detail: 'It gets its number, and its figures are fixed',
            issue: true,
          },
          { label: 'Share as a draft', detail: 'Marked DRAFT, with no number', issue: false },
        ],
      });
      if (!answer) return null;
      if (answer.issue) await store.write(issueDocument, id);
    }
    return store.read(readDocumentPage, files, id);
  }

  return <PreviewScreen page={useRead(readDocumentPage, files, id)} beforeShare={offerToIssue} />;
}
