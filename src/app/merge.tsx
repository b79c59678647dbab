export { MergeScreen as default } from '../screens/records/MergeScreen';
