export { SignQuoteScreen as default } from '../../screens/documents/SignQuoteScreen';
