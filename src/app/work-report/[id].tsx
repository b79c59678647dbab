export { ReportScreen as default } from '../../screens/work-reports/ReportScreen';
