// With both catalogues gone, the keys themselves say what there is.
import { type Catalogue, emptyCatalogue, partsOf, setParts } from './catalogue';
import { addressOf, type PartAddress, shelfKey } from './keys';

export const partsAmong = (keys: readonly string[]): PartAddress[] =>
  keys
    .flatMap((key) => addressOf(key) ?? [])
    .sort((a, b) => b.revision - a.revision || a.index - b.index);

/** Newest first. A restore writes settings last, so a volume that has them is complete. */
export function completeVolumes(parts: readonly PartAddress[]): string[] {
  const withSettings = new Set(
    parts.filter(({ name }) => name?.collection === 'settings').map(({ volume }) => volume),
  );
  const newestFirst = new Set(parts.map(({ volume }) => volume));
  return [...newestFirst].filter((volume) => withSettings.has(volume));
}

export function rebuildCatalogue(keys: readonly string[]): Catalogue {
  const parts = partsAmong(keys);
  const [newest] = parts;
  if (!newest) return emptyCatalogue();

  const isShelved = (volume: string): boolean => keys.includes(shelfKey(volume));
  const complete = completeVolumes(parts);
  const volume = complete.find((other) => !isShelved(other)) ?? complete[0] ?? newest.volume;
  const catalogue: Catalogue = {
    ...emptyCatalogue(),
    revision: newest.revision,
    volume,
    replaced: complete.find((other) => other !== volume && isShelved(other)),
  };
  for (const address of parts) {
    if (address.volume === volume && address.name) {
      setParts(catalogue, address.name, [...partsOf(catalogue, address.name), address.part]);
    } else if (address.volume !== catalogue.replaced) {
      catalogue.keptAside.push(address.key);
    }
  }
  return catalogue;
}
