import { type Catalogue, emptyCatalogue, partKeysIn, readCatalogue } from './catalogue';
import { DiaryStorage } from './diaryStorage';
import { formatOfPart } from './keys';
import { CURRENT_FORMAT } from './migrations';
import { completeVolumes, partsAmong, rebuildCatalogue } from './rebuildCatalogue';
import type { DeviceStorage } from './types';

export type Trouble =
  | { kind: 'damaged' | 'unreadable' | 'lost' }
  /** The store had emptied, and the diary comes from the second copy. */
  | { kind: 'refilled'; copiedAt: string };

export interface OpenedStorage {
  storage: DiaryStorage;
  trouble: Trouble | null;
}

/** Writes nothing. `newer` means that a later version of the app stored this diary. */
export async function openStorage(device: DeviceStorage): Promise<OpenedStorage | 'newer'> {
  const opened = (catalogue: Catalogue, trouble: Trouble | null): OpenedStorage => ({
    storage: new DiaryStorage(device, catalogue),
    trouble,
  });
  const reading = await readCatalogue(device.store);
  if (reading === 'newer') return reading;
  if (typeof reading === 'object') return opened(reading, null);

  const keys = await device.store.keys();
  const parts = partsAmong(keys);
  if (parts.some(({ part }) => formatOfPart(part) > CURRENT_FORMAT)) return 'newer';

  if (device.secondCopy && !completeVolumes(parts).length) {
    const copy = await readCatalogue(device.secondCopy);
    if (copy === 'newer') return copy;
    if (typeof copy === 'object') {
      const { copiedAt = '', ...catalogue } = copy;
      const listed = new Set([...partKeysIn(catalogue), ...catalogue.keptAside]);
      const strays = parts.map(({ key }) => key).filter((key) => !listed.has(key));
      catalogue.keptAside.push(...strays);
      return opened(catalogue, { kind: 'refilled', copiedAt });
    }
  }

  if (reading !== 'absent') return opened(rebuildCatalogue(keys), { kind: reading });
  if (parts.length) return opened(rebuildCatalogue(keys), { kind: 'damaged' });
  return opened(emptyCatalogue(), device.hasMark('in-use') ? { kind: 'lost' } : null);
}
