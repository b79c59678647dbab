import { useLocalSearchParams, useRouter } from 'expo-router';
import { optionsFrom, Segments } from '../../ui/Choice';
import { Screen, Toolbar } from '../../ui/Screen';
import { RecordToolsButton } from '../records/RecordToolsButton';
import { AddButton } from '../shared/AddButton';
import { Board } from './board/Board';
import { LeadList } from './LeadList';

const VIEWS = optionsFrom({ list: 'List', board: 'Board' });

export function LeadsScreen() {
  const router = useRouter();
  const view = useLocalSearchParams<{ view?: string }>().view === 'board' ? 'board' : 'list';
  const setView = (chosen: string) => router.setParams({ view: chosen });
  return (
    <Screen
      place="tab"
      title="Leads"
      scroll={false}
      actions={<RecordToolsButton kind="lead" />}
      footer={<AddButton what="lead" path="/lead/edit" />}
    >
      <Toolbar>
        <Segments<string> label="View" options={VIEWS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'board' ? <Board /> : <LeadList />}
    </Screen>
  );
}
