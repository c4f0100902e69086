// What the first release stored and backed up.
import { readFileSync } from 'node:fs';

import { disk } from './asyncStorage';
import { device } from './files';
import { launch, settle } from './running';

const read = (name) => readFileSync(`__tests__/fixtures/format-1/${name}`, 'utf8');

export const FORMAT_1_BACKUP = read('backup.json');
const FORMAT_1_STORE = JSON.parse(read('store.json'));

/** Launches on that release's store, and returns a copy of what it held. */
export async function installFormat1() {
  await settle();
  disk.values = new Map(Object.entries(FORMAT_1_STORE.values));
  device.files = new Map(FORMAT_1_STORE.files.map((uri) => [uri, '']));
  const before = new Map(disk.values);
  await launch();
  return before;
}
