export { StatementScreen as default } from '../../screens/statements/StatementScreen';
