export { CampaignsScreen as default } from '../screens/campaigns/CampaignsScreen';
