export { JobFormScreen as default } from '../../screens/jobs/JobFormScreen';
