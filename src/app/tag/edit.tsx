export { TagFormScreen as default } from '../../screens/tags/TagFormScreen';
