export { RateScreen as default } from '../../screens/settings/RateScreen';
