import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { optionsFrom, Segments } from '../../ui/Choice';
import { Screen, Toolbar } from '../../ui/Screen';
import { RecordToolsButton } from '../records/record-tools';
import { Board } from './board/Board';
import { LeadList } from './LeadList';

const VIEWS = optionsFrom({ list: 'List', board: 'Board' });

export function LeadsScreen() {
  const router = useRouter();
  const params = useLocalSearchParams<{ view?: string }>();
  const [view, setView] = useState(params.view === 'board' ? 'board' : 'list');
  return (
    <Screen
      place="tab"
      title="Leads"
      scroll={false}
      actions={<RecordToolsButton />}
      footer={
        <Button
          kind="main"
          icon={Plus}
          label="Add lead"
          onPress={() => router.push('/lead/edit')}
        />
      }
    >
      <Toolbar>
        <Segments<string> label="View" options={VIEWS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'board' ? <Board /> : <LeadList />}
    </Screen>
  );
}
