export { WorkReportScreen as default } from '../../screens/work-reports/WorkReportScreen';
