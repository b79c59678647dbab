export { LeadFormScreen as default } from '../../screens/leads/LeadFormScreen';
