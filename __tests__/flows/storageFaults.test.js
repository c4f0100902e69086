// Random runs of saves, faults and restarts against a model of what the user was told.
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { put, remove } from '../../src/domain/edits';
import { documentsFor } from '../../src/storage/documents';
import { load, save } from '../../src/store/diaryStore';
import { carryOn } from '../../src/store/recovery';
import { putBack } from '../../src/store/wholeDiary';
import { disk } from '../support/asyncStorage';
import { activity, diaryWith } from '../support/diaries';
import { install, launch, restoreDiary, settle, state, stored } from '../support/running';

/** Under each of the two presets, with a seed of its own. */
const RUNS = 1000;
const DATES = ['2026-11-30', '2026-12-31', '2027-01-06'];
const MONTHS = documentsFor(['activityEntries'], { from: DATES[0], to: DATES[2] });

const step = fc.record({
  action: fc.constantFrom(
    'add',
    'add',
    'add',
    'move',
    'move',
    'delete',
    'restart',
    'restart',
    'restore',
  ),
  pick: fc.nat(20),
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
  other: fc.constantFrom('none', 'none', 'none', 'none', 'full', 'empty', 'oversize'),
});

const summary = (entries) => entries.map(({ id, date }) => `${id} ${date}`).sort();

test(`${RUNS} runs of faults lose and double no confirmed entry`, async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 12 }), async (steps) => {
      await install('2027-01-06 12:00');
      // What was confirmed, and what a failed save may have left instead: all of it or none.
      let confirmed = [];
      let unconfirmed = [];
      let hasLeftovers = false;

      const restart = async () => {
        await settle();
        disk.heal();
        Object.assign(disk, { capacity: Infinity, readLimit: Infinity });
        await launch();
        const found = summary((await stored()).activityEntries);
        const match = [confirmed, ...unconfirmed].find(
          (entries) => `${summary(entries)}` === `${found}`,
        );
        expect([state().trouble, found]).toEqual([null, summary(match ?? confirmed)]);
        [confirmed, unconfirmed] = [match, []];
      };
      const attempt = async (run, outcome) => {
        try {
          await run();
          [confirmed, unconfirmed] = [outcome, []];
          hasLeftovers = disk.writeFault?.after < 0;
          return true;
        } catch {
          unconfirmed.push(outcome);
          hasLeftovers = true;
          return false;
        }
      };

      for (const [index, { action, pick, writeFault, readFault, other }] of steps.entries()) {
        if (action === 'restart' || disk.dead) {
          await restart();
          if (other === 'empty') {
            const values = disk.values;
            disk.values = new Map();
            await launch();
            expect(state().trouble.kind).toBe('lost');
            disk.values = values;
          }
          // With both catalogues gone, a save that had just failed may reappear, so that is left out.
          const losesBoth = ['', 'catalogue'].includes(readFault?.[1]);
          if (readFault && !(losesBoth && hasLeftovers)) disk.failReads(...readFault);
          if (other === 'oversize') disk.readLimit = 2000;
          await launch();
          await load(MONTHS);
          Object.assign(disk, { readFault: null, readLimit: Infinity });
          if (state().trouble) await carryOn();
        }
        await load(MONTHS);
        disk.writeFault = null;
        if (writeFault) disk.failWrite(...writeFault);
        disk.capacity = other === 'full' ? disk.size() + pick * 100 : Infinity;

        const visible = state().diary.activityEntries;
        const entry = visible[pick % visible.length];
        const rest = confirmed.filter(({ id }) => id !== entry?.id);
        const fresh = { ...activity(DATES[pick % 3], 1), id: `entry-${index}` };
        if (action === 'restore') {
          const before = confirmed;
          if (
            (await attempt(() => restoreDiary(diaryWith({ activityEntries: [fresh] })), [fresh])) &&
            pick % 2
          )
            await attempt(putBack, before);
        } else if (action === 'move' && entry) {
          const moved = { ...entry, date: DATES[(DATES.indexOf(entry.date) + 1) % 3] };
          await attempt(() => save(put('activityEntries', moved)), [...rest, moved]);
        } else if (action === 'delete' && entry) {
          await attempt(() => save(remove('activityEntries', entry)), rest);
        } else {
          await attempt(() => save(put('activityEntries', fresh)), [...confirmed, fresh]);
        }
      }
      await restart();
    }),
    { seed: Platform.OS === 'ios' ? 1 : 2, numRuns: RUNS },
  );
});
