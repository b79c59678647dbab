export { EditorScreen as default } from '../../screens/documents/EditorScreen';
