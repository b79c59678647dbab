export { JobsScreen as default } from '../../screens/schedule/JobsScreen';
