import { useLocalSearchParams } from 'expo-router';
import { readDocumentHead } from '../../core/billing/documents';
import { issueDocument } from '../../core/billing/issuing';
import { documentName } from '../../core/billing/wording';
import type { Store } from '../../core/db/store';
import { readDocumentPage } from '../../core/printing/document-page';
import { shareDocument } from '../../core/printing/share-pdf';
import { useDevice } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { useDialog } from '../../ui/Dialog';
import { PreviewScreen } from '../shared/PreviewScreen';

export function DocumentPreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const device = useDevice();
  const dialog = useDialog();

  async function share(store: Store) {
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
      if (!answer) return;
      if (answer.issue) await store.write(issueDocument, id);
    }
    await shareDocument(store, device, id);
  }

  const document = useRead(readDocumentHead, id);
  const page = useRead(readDocumentPage, device.files, id);
  return (
    <PreviewScreen subtitle={document && documentName(document)} page={page} onShare={share} />
  );
}
