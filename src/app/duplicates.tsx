export { DuplicatesScreen as default } from '../screens/records/DuplicatesScreen';
