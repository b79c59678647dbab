export { StageScreen as default } from '../../screens/documents/StageScreen';
