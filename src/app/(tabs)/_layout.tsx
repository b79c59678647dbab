export { MainTabs as default } from '../../screens/start/MainTabs';
