export { DraftsScreen as default } from '../../screens/invoicing/DraftsScreen';
