// Which records point at which, tallied as a diary goes by in pieces.
import { factsOf, keyOf, type Owner, OWNERS } from './collections';
import { UNNAMED } from './libraries';
import type { Collection, Records, SymptomEntry } from './records';

const TOP_OF_SCALE = 10;

export const isOwner = (collection: Collection): collection is Owner =>
  OWNERS.some((owner) => owner === collection);

interface Clues {
  since: string;
  isHeartRate: boolean;
}

const HIDDEN_TYPE = { name: UNNAMED, builtIn: false, hidden: true };

const STAND_INS: { [O in Owner]: (id: string, clues: Clues) => Records[O] } = {
  activityTypes: (id) => ({ id, ...HIDDEN_TYPE, cost: 0, category: '' }),
  symptomTypes: (id, { isHeartRate }) => ({
    id,
    ...HIDDEN_TYPE,
    kind: isHeartRate ? 'bpm' : 'scale',
  }),
  medications: (id, { since }) => ({
    id,
    name: UNNAMED,
    dose: '',
    times: [],
    weekdays: [],
    since,
    active: false,
  }),
  goals: (id, { since }) => ({
    id,
    title: UNNAMED,
    period: 'once',
    target: 1,
    createdAt: since,
    archived: true,
  }),
};

const setForEachOwner = (): Record<Owner, Set<string>> =>
  Object.fromEntries(OWNERS.map((owner) => [owner, new Set()])) as Record<Owner, Set<string>>;

export class ReferenceTally {
  private readonly referredIds = setForEachOwner();
  private readonly heldIds = setForEachOwner();
  private readonly ratedAboveScale = new Set<string>();

  note<C extends Collection>(collection: C, record: Records[C]): void {
    const { refersTo } = factsOf(collection);
    for (const owner of OWNERS) {
      if (owner === collection) this.heldIds[owner].add(keyOf(collection, record));
      refersTo[owner]?.(record).forEach((id) => this.referredIds[owner].add(id));
    }
    if (collection === 'symptomEntries') {
      const { typeId, value } = record as SymptomEntry;
      if (value > TOP_OF_SCALE) this.ratedAboveScale.add(typeId);
    }
  }

  /** The ids that records point at and that the collection lacks. */
  missingFrom(owner: Owner): string[] {
    return [...this.referredIds[owner]].filter((id) => !this.heldIds[owner].has(id));
  }

  /** Hidden, unnamed owners for entries whose owner was lost, so that they can be restored. */
  standInsFor<O extends Owner>(owner: O, since: string): Records[O][] {
    return this.missingFrom(owner).map((id) =>
      STAND_INS[owner](id, { since, isHeartRate: this.ratedAboveScale.has(id) }),
    );
  }
}
