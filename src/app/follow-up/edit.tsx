export { FollowUpFormScreen as default } from '../../screens/follow-ups/FollowUpFormScreen';
