import { useState } from 'react';
import { discardStaged } from '../../core/backup/staging';
import { useDevice } from '../../hooks/app';
import { ChooseSource } from './ChooseSource';
import { ConfirmRestore, type Proposal } from './ConfirmRestore';
import { Restored } from './Restored';

export function RestoreScreen() {
  const device = useDevice();
  const [proposal, setProposal] = useState<Proposal>();
  const [outcome, setOutcome] = useState<{ knowsNumbers: boolean }>();

  if (outcome) return <Restored {...outcome} />;
  if (!proposal) return <ChooseSource onStaged={setProposal} />;
  const cancel = () => {
    void discardStaged(device, proposal.staged);
    setProposal(undefined);
  };
  return <ConfirmRestore {...proposal} onRestored={setOutcome} onCancel={cancel} />;
}
