import { useLocalSearchParams } from 'expo-router';
import { readCampaign, saveCampaign, type CampaignInput } from '../../core/campaigns/campaigns';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FormDate, FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';

const BLANK = { name: '', channel: '', startDate: null, endDate: null };

export function CampaignFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <StoredCampaignForm id={id} /> : <CampaignForm initial={BLANK} />;
}

function StoredCampaignForm({ id }: { id: string }) {
  const campaign = useRead(readCampaign, id);
  return campaign && <CampaignForm initial={campaign} />;
}

function CampaignForm({ initial }: { initial: CampaignInput }) {
  const form = useForm({ initial, save: (store, campaign) => store.write(saveCampaign, campaign) });
  return (
    <FormScreen form={form} title={initial.id ? 'Edit campaign' : 'New campaign'}>
      <FormText form={form} name="name" label="Name" autoFocus={!initial.id} />
      <FormText
        form={form}
        name="channel"
        label="Channel"
        placeholder="Flyers, search ads, van sign"
      />
      <FormDate form={form} name="startDate" label="Starts" none="No date" />
      <FormDate form={form} name="endDate" label="Ends" none="No date" />
    </FormScreen>
  );
}
