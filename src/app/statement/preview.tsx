export { StatementPreviewScreen as default } from '../../screens/statements/StatementPreviewScreen';
