// Random runs of saves, restores, faults, clock jumps and restarts, against a model of what the
// user was told. Some start from a format 1 store.
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { put, remove } from '../../src/domain/records/edits';
import { documentsFor } from '../../src/storage/documents';
import { catchUp, load, save } from '../../src/store/diaryStore';
import { carryOn, keepSecondCopy } from '../../src/store/recovery';
import { putBack } from '../../src/store/wholeDiary';
import { disk } from '../support/asyncStorage';
import { activity, diaryWith, SAMPLE_TEXT } from '../support/diaries';
import { installFormat1 } from '../support/released';
import {
  install,
  launch,
  restoreDiary,
  settle,
  state,
  stored,
  troubleKind,
  waitUntil,
} from '../support/running';

/** Under each of the two presets, with a seed of its own. */
const RUNS = 700;
const READ_LIMIT = 2000;
const DATES = ['2026-11-30', '2026-12-31', '2027-01-06'];
const MONTHS = documentsFor(['activityEntries'], { from: DATES[0], to: DATES[2] });
const CLOCKS = ['2026-01-06 12:00', '2028-01-06 12:00', '2027-01-06 12:00', '1970-01-02 12:00'];

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, times]) => Array(times).fill(value)));

const step = fc.record({
  action: weighted({ add: 3, move: 2, delete: 1, restore: 3, putBack: 1 }),
  restarts: weighted({ no: 3, yes: 1, afterLeaving: 1 }),
  pick: fc.nat(20),
  clock: fc.option(fc.constantFrom(...CLOCKS), { freq: 2 }),
  writeFault: fc.option(
    fc.tuple(
      fc.constantFrom('refuse', 'half', 'shows', 'die'),
      fc.nat(2),
      fc.integer({ min: 1, max: 2 }),
    ),
    { freq: 2 },
  ),
  readFault: fc.option(
    fc.tuple(
      fc.constantFrom('error', 'errorThenNull', 'garbage'),
      fc.constantFrom('2026-12', '2027-01', 'catalogue-copy', 'catalogue', ''),
    ),
    { freq: 2 },
  ),
  other: weighted({ none: 4, full: 1, empty: 1, oversize: 1 }),
});

/** A diary is known by its draft, which also means that none is ever empty. */
const draft = (text) => ({ id: 'new', kind: 'journal', text });
const summary = ({ name, entries }) =>
  [name, ...entries.map(({ id, date }) => `${id} ${date}`).sort()].join();

async function storedDiary() {
  const { journalDrafts, activityEntries } = await stored();
  return { name: journalDrafts[0]?.text, entries: activityEntries };
}

const withEntries = ({ present, shelved }, entries) => ({
  present: { name: present.name, entries },
  shelved,
});

/** The shelf keeps its diary until the user has entered something in a restored one. */
const afterRestore = ({ present, shelved }, restored) => ({
  present: { ...restored, untouched: true },
  shelved: present.untouched && shelved ? shelved : present,
});

async function begin(fromFormat1) {
  await install('2027-01-06 12:00');
  if (fromFormat1) await installFormat1();
  else await save(put('journalDrafts', draft('own')));
  const shelved = fromFormat1 ? { entries: JSON.parse(SAMPLE_TEXT).activityEntries } : null;
  return { present: await storedDiary(), shelved };
}

async function run(fromFormat1, steps) {
  let confirmed = await begin(fromFormat1);
  /** What failed saves may have left instead: all of one, or none of it. */
  let unconfirmed = [];
  let hasLeftovers = false;
  let copied = null;

  async function restart() {
    await settle();
    disk.heal();
    Object.assign(disk, { capacity: Infinity, readLimit: Infinity });
    await launch();
    const found = summary(await storedDiary());
    confirmed =
      [confirmed, ...unconfirmed].find(({ present }) => summary(present) === found) ?? confirmed;
    unconfirmed = [];
    expect([troubleKind(), found]).toEqual([null, summary(confirmed.present)]);
  }

  async function peekAtEmptiedStore() {
    const { values } = disk;
    disk.values = new Map();
    await launch();
    expect(troubleKind()).toBe(copied ? 'refilled' : 'lost');
    if (copied) expect(summary(await storedDiary())).toBe(copied);
    disk.values = values;
  }

  async function launchThroughReadFaults({ readFault, other }) {
    // With both catalogues gone, a save that had just failed may reappear, so that is left out.
    const isTooLarge = other === 'oversize' && disk.values.get('catalogue').length > READ_LIMIT;
    const losesBoth = isTooLarge || ['', 'catalogue'].includes(readFault?.[1]);
    if (losesBoth && hasLeftovers) return launch();
    if (readFault) disk.failReads(...readFault);
    if (other === 'oversize') disk.readLimit = READ_LIMIT;
    await launch();
    await load(MONTHS);
    Object.assign(disk, { readFault: null, readLimit: Infinity });
    if (troubleKind()) await carryOn();
    // A rebuilt catalogue cannot know that a diary was untouched, so it keeps it.
    if (losesBoth) confirmed = withEntries(confirmed, confirmed.present.entries);
  }

  async function attempt(action, outcome) {
    try {
      await action();
      confirmed = outcome;
      unconfirmed = [];
      hasLeftovers = disk.writeFault?.after < 0;
    } catch {
      unconfirmed.push(outcome);
      hasLeftovers = true;
    }
  }

  function act({ action, pick }, id) {
    const { present, shelved } = confirmed;
    const editable = state().diary.activityEntries.filter(({ date }) => DATES.includes(date));
    const entry = editable[pick % editable.length];
    const others = present.entries.filter((other) => other.id !== entry?.id);
    const fresh = { ...activity(DATES[pick % 3], 1), id };
    if (action === 'restore') {
      const diary = diaryWith({ activityEntries: [fresh], journalDrafts: [draft(id)] });
      const outcome = afterRestore(confirmed, { name: id, entries: [fresh] });
      return attempt(() => restoreDiary(diary), outcome);
    }
    if (action === 'putBack' && shelved) {
      return attempt(putBack, { present: shelved, shelved: present });
    }
    if (action === 'move' && entry) {
      const moved = { ...entry, date: DATES[(DATES.indexOf(entry.date) + 1) % 3] };
      const outcome = withEntries(confirmed, [...others, moved]);
      return attempt(() => save(put('activityEntries', moved)), outcome);
    }
    if (action === 'delete' && entry) {
      return attempt(() => save(remove('activityEntries', entry)), withEntries(confirmed, others));
    }
    const outcome = withEntries(confirmed, [...present.entries, fresh]);
    return attempt(() => save(put('activityEntries', fresh)), outcome);
  }

  for (const [index, current] of steps.entries()) {
    if (current.restarts !== 'no' || disk.dead) {
      await restart();
      if (current.restarts === 'afterLeaving') {
        await keepSecondCopy();
        copied = summary(confirmed.present);
      }
      if (current.other === 'empty') await peekAtEmptiedStore();
      await launchThroughReadFaults(current);
    }
    disk.writeFault = null;
    if (current.clock) {
      await waitUntil(current.clock, { off: true });
      await catchUp();
    }
    await load(MONTHS);
    await settle();
    if (current.writeFault) disk.failWrite(...current.writeFault);
    disk.capacity = current.other === 'full' ? disk.size() + current.pick * 100 : Infinity;
    await act(current, `entry-${index}`);
  }

  await restart();
  expect(state().canPutBack).toBe(confirmed.shelved !== null);
  if (!confirmed.shelved) return;
  await putBack();
  expect(summary(await storedDiary())).toBe(summary(confirmed.shelved));
}

test(`${RUNS} runs of faults lose and double no confirmed entry, in either diary`, async () => {
  const fromFormat1 = weighted({ no: 4, yes: 1 }).map((answer) => answer === 'yes');
  await fc.assert(
    fc.asyncProperty(fromFormat1, fc.array(step, { minLength: 3, maxLength: 12 }), run),
    { seed: Platform.OS === 'ios' ? 1 : 2, numRuns: RUNS },
  );
});
