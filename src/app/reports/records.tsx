export { RecordsScreen as default } from '../../screens/reports/RecordsScreen';
