import { writeSync } from 'node:fs';
import { openStore } from '../../src/core/db/store';
import { onDisk } from '../contents';
import { nodeDevice } from '../node-device';
import { SCENARIOS, type Scenario } from './scenarios';

/** Repeats one scenario until it is killed, printing how many rounds it has finished. */
async function main([scenario, folder = '']: string[]) {
  const device = nodeDevice(onDisk(folder));
  const store = await openStore(device);
  for (let finished = 0; ; finished += 1) {
    writeSync(1, `${finished}\n`);
    await SCENARIOS[scenario as Scenario](device, store, finished + 1);
  }
}

void main(process.argv.slice(2));
