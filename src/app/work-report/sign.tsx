export { SignReportScreen as default } from '../../screens/work-reports/SignReportScreen';
