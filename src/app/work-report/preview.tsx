export { ReportPreviewScreen as default } from '../../screens/work-reports/ReportPreviewScreen';
