import { useLocalSearchParams, useRouter } from 'expo-router';
import { validate } from '../../core/base/validation';
import { leadSchema, readLead, saveLead, type LeadInput } from '../../core/contacts/leads';
import { readTagsOf } from '../../core/tags/tag-links';
import { STAY, useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FieldFrame } from '../../ui/Field';
import { CampaignField } from '../campaigns/CampaignField';
import { ContactFields } from '../records/ContactFields';
import { FromContactsButton } from '../records/FromContactsButton';
import { useDuplicateWarning } from '../records/useDuplicateWarning';
import { FormChoice, FormNumber, FormText, useField } from '../shared/form/fields';
import { FormScreen, More } from '../shared/form/FormScreen';
import { TagsField } from '../tags/Tags';
import { STAGE_OPTIONS } from './LeadRow';

const BLANK: LeadInput = {
  name: '',
  phone: '',
  email: '',
  notes: '',
  estValueCents: 0,
  company: '',
  address: '',
  source: '',
  stage: 'New',
  tags: [],
};

export function LeadFormScreen() {
  const { id, campaignId = null } = useLocalSearchParams<{ id?: string; campaignId?: string }>();
  return id ? <StoredLeadForm id={id} /> : <LeadForm initial={{ ...BLANK, campaignId }} />;
}

function StoredLeadForm({ id }: { id: string }) {
  const lead = useRead(readLead, id);
  const tags = useRead(readTagsOf, { leadId: id })?.map(({ label }) => label);
  return (
    lead && tags && <LeadForm initial={{ ...lead, tags }} isLocked={lead.customerId !== null} />
  );
}

function LeadForm({ initial, isLocked }: { initial: LeadInput; isLocked?: boolean }) {
  const router = useRouter();
  const maySave = useDuplicateWarning();
  const form = useForm({
    initial,
    async save(store, lead) {
      validate(leadSchema, lead);
      return (await maySave(store, lead, initial)) ? store.write(saveLead, lead) : STAY;
    },
    onSaved: initial.id ? undefined : (id: string) => router.replace(`/lead/${id}`),
  });
  const [campaign] = useField(form, 'campaignId');
  const [tags] = useField(form, 'tags');

  return (
    <FormScreen
      form={form}
      title={initial.id ? 'Edit lead' : 'New lead'}
      actions={<FromContactsButton form={form} addressField="address" />}
    >
      <ContactFields form={form} isNew={!initial.id} />
      <FormText form={form} name="notes" label="What they need" kind="paragraph" />
      <FormNumber form={form} name="estValueCents" label="Estimated value" unit="money" empty={0} />
      <More open={Boolean(initial.id ?? initial.campaignId)}>
        <FormText form={form} name="company" label="Company" kind="name" />
        <FormText form={form} name="address" label="Address" kind="address" />
        <FormText
          form={form}
          name="source"
          label="Source"
          placeholder="Referral, website, passing by"
        />
        <CampaignField {...campaign} />
        {!isLocked && <FormChoice form={form} name="stage" label="Stage" options={STAGE_OPTIONS} />}
        <FieldFrame label="Tags">
          <TagsField value={tags.value ?? []} onChange={tags.onChange} />
        </FieldFrame>
      </More>
    </FormScreen>
  );
}
