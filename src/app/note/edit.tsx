export { NoteFormScreen as default } from '../../screens/records/NoteFormScreen';
