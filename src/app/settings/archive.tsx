export { ArchiveScreen as default } from '../../screens/records/ArchiveScreen';
