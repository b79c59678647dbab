import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ensureCampaigns, listCampaigns } from '../../core/campaigns/campaigns';
import { fold } from '../../core/search/words';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Rows } from '../../ui/Card';
import { PickerField } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';

interface CampaignFieldProps {
  value: string | null | undefined;
  onChange: (campaignId: string | null) => void;
}

/** Chooses a campaign, and adds the missing one in place. */
export function CampaignField({ value, onChange }: CampaignFieldProps) {
  const campaigns = useRead(listCampaigns) ?? [];
  const { run } = useAction();
  const [step, setStep] = useState<'closed' | 'choosing' | 'adding'>('closed');
  const [search, setSearch] = useState('');
  const typed = search.trim();

  function choose(campaignId: string | null) {
    onChange(campaignId);
    setStep('closed');
  }

  // The write waits for the sheet to go, since a failure would need a sheet of its own.
  function addIfAsked() {
    setSearch('');
    if (step !== 'adding') return;
    run(async (store) => choose((await store.write(ensureCampaigns, [typed])).get(typed) ?? null));
  }

  return (
    <>
      <PickerField
        label="Campaign"
        value={campaigns.find(({ id }) => id === value)?.name}
        placeholder="None"
        onPress={() => setStep('choosing')}
      />
      <Sheet
        title="Campaign"
        open={step === 'choosing'}
        onClose={() => setStep('closed')}
        onClosed={addIfAsked}
      >
        <SearchField label="Search or type a new campaign" value={search} onChange={setSearch} />
        <Rows>
          {typed ? (
            <Row
              icon={Plus}
              ink="accent"
              title={`Add “${typed}”`}
              onPress={() => setStep('adding')}
            />
          ) : (
            <Row title="None" onPress={() => choose(null)} />
          )}
          {campaigns
            .filter(({ name }) => fold(name).includes(fold(typed)))
            .map(({ id, name, channel }) => (
              <Row key={id} title={name} detail={channel} onPress={() => choose(id)} />
            ))}
        </Rows>
      </Sheet>
    </>
  );
}
