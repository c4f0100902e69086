// Three months with every kind of record that format 2 added.
import { EVERY_WEEKDAY } from '../../src/domain/time/days';
import { activity, activityType, diaryWith, rating, sleep, stamp } from './diaries';

const medication = (id, rest) => ({
  id,
  name: id,
  dose: '3 mg',
  times: ['08:00'],
  weekdays: EVERY_WEEKDAY,
  since: stamp('2026-10-20 07:00'),
  active: true,
  ...rest,
});

const taken = (time, rest) => ({
  id: `dose-${time.replace(/\D/g, '')}`,
  medicationId: 'Prednisolone',
  scheduledAt: stamp(time),
  status: 'taken',
  actedAt: stamp(time),
  ...rest,
});

const typeId = activityType('Stairs').id;

export const fullDiary = () =>
  diaryWith({
    dayNotes: [
      { date: '2026-12-28', tooUnwell: true },
      { date: '2026-12-29', roughTotal: 7 },
    ],
    activityEntries: [activity('2026-10-21', 2), { ...activity('2026-12-30', 3), note: 'Café' }],
    repeatingPlans: [
      { id: 'r', seriesId: 'r', typeId, cost: 2, weekdays: [3], from: '2026-12-01' },
    ],
    clearedRepeats: [{ seriesId: 'r', typeId, date: '2026-12-30' }],
    symptomEntries: [
      { ...rating('2026-12-30', 68, 'heartRate'), posture: 'lying' },
      { ...rating('2026-12-30', 112, 'heartRate'), posture: 'standing' },
    ],
    sleepEntries: [
      sleep('2026-12-28 23:00', '2026-12-29 07:30'),
      { ...sleep('2026-12-29 14:00', '2026-12-29 15:00'), nap: true },
      sleep('2026-12-30 07:00', '2026-12-30 07:00', 0),
    ],
    medications: [
      medication('Prednisolone', {
        firstDate: '2026-10-20',
        lastDate: '2027-01-02',
        doseChanges: [
          { from: '2026-10-31', dose: '2 mg' },
          // November holds no other record, and nor does January.
          { from: '2026-11-15', dose: '1.5 mg' },
          { from: '2026-12-01', dose: '1 mg' },
        ],
      }),
      medication('B12', {
        firstDate: '2026-10-20',
        cycle: { on: 1, off: 2 },
        doseChanges: [{ from: '2027-02-01', dose: '1 mg' }],
      }),
    ],
    doseEvents: [
      taken('2026-12-29 08:00', { slot: '08:00' }),
      taken('2026-12-29 16:00', { asNeeded: true, extra: true }),
    ],
  });
