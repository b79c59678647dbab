import type { Device } from '../../base/device';
import { unwatched, type OnProgress } from '../../base/progress';
import { takeSnapshot } from '../../db/snapshots';
import type { Reader, Store } from '../../db/store';
import { campaigns } from './campaigns';
import { customers, leads } from './contacts';
import type { Importer } from './importer';
import { jobs } from './jobs';
import { planWith, type Choices, type Plan } from './plan';
import { prices } from './prices';
import type { Table } from './table';

const planner =
  <Draft>(importer: Importer<Draft>) =>
  (r: Reader, table: Table, choices?: Choices, onProgress?: OnProgress) =>
    planWith(r, importer, table, choices, onProgress);

const PLANNERS = {
  customer: planner(customers),
  lead: planner(leads),
  job: planner(jobs),
  campaign: planner(campaigns),
  price: planner(prices),
};

export type ImportKind = keyof typeof PLANNERS;

export const planImport = (
  r: Reader,
  kind: ImportKind,
  table: Table,
  choices?: Choices,
  onProgress?: OnProgress,
): Promise<Plan> => PLANNERS[kind](r, table, choices, onProgress);

/** Saves a plan in one transaction, after a snapshot that can undo it. */
export async function runImport(
  device: Device,
  store: Store,
  plan: Plan,
  { withDuplicates = false, onProgress = unwatched } = {},
): Promise<number> {
  onProgress('Taking a snapshot', 0);
  await takeSnapshot(device, 'import');
  return store.write(plan.save, withDuplicates, onProgress);
}
