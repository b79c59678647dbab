export { DocumentPreviewScreen as default } from '../../screens/documents/DocumentPreviewScreen';
