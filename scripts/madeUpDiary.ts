// Seeded, made-up diaries for tests, screenshots and the benchmark. None of this is patient data.
import { sum } from '../src/domain/lists';
import { missingBuiltIns } from '../src/domain/records/builtIns';
import {
  blankDiary,
  type Diary,
  type ListCollection,
  type Records,
} from '../src/domain/records/records';
import { FIRST_RUN_SETTINGS } from '../src/domain/records/settings';
import {
  clockFromMinutes,
  type DateKey,
  datesOf,
  EVERY_WEEKDAY,
  momentOf,
  rangeEnding,
  shiftDate,
  stampAt,
  weekdayOf,
} from '../src/domain/time/days';
import { normalFrom, rating, seededRandom } from './chance';

export interface Recipe {
  seed: number;
  days: number;
  lastDay: DateKey;
  /** About 40 records a day, with no day missed. Otherwise about 10. */
  busy?: boolean;
  /** The share of days with nothing logged. */
  missing?: number;
  /** How many points fatigue rises at its peak, two days after going over budget. */
  link?: number;
  /** Moves the default budget twice. */
  changingBudget?: boolean;
  /** Only activities and fatigue. */
  bare?: boolean;
}

/** The share of the peak felt one, two and three days on. */
const LINK_SHAPE = [0.6, 1, 0.6];
const CARRY_OVER = 0.6;
const WEEKLY_RHYTHM = [0, 0.1, 0.2, 0.3, 0.4, -0.4, -0.6];
const USUAL = [
  'Get dressed',
  'Wash hair',
  'Phone call',
  'Make a meal',
  'Messages',
  'Reading',
  'Food shopping',
];
const MEDICATIONS: [string, string, string[]][] = [
  ['Ivabradine', '5 mg', ['08:00', '20:00']],
  ['Electrolytes', '1 sachet', ['08:00', '13:00', '18:00']],
  ['Melatonin', '2 mg', ['22:00']],
];

export function madeUpDiary({
  seed,
  days,
  lastDay,
  busy,
  missing = busy ? 0 : 0.12,
  link = 2,
  changingBudget,
  bare,
}: Recipe): Diary {
  const random = seededRandom(seed);
  const normal = (): number => normalFrom(random);
  const settings = { ...FIRST_RUN_SETTINGS, defaultBudget: busy ? 20 : 10, onboarded: true };
  const diary = blankDiary(settings);
  Object.assign(diary, missingBuiltIns(diary));
  let count = 0;
  const id = (): string => `00000000-0000-4000-8000-${`${(count += 1)}`.padStart(12, '0')}`;
  const add = <C extends ListCollection>(collection: C, record: Records[C]): void =>
    void (diary[collection] as Records[C][]).push(record);
  const activities = diary.activityTypes.filter(({ name }) => USUAL.includes(name));
  const symptomId = (key: string): string =>
    diary.symptomTypes.find((type) => type.key === key)?.id ?? '';

  const dates = datesOf(rangeEnding(lastDay, days));
  const since = stampAt(momentOf(dates[0] ?? lastDay, '00:00'));
  const budgets = changingBudget ? [13, 7, settings.defaultBudget] : [settings.defaultBudget];
  const budgetAt = (index: number): number =>
    budgets[Math.floor((index * budgets.length) / days)] ?? 0;
  for (const [name, dose, times] of bare ? [] : MEDICATIONS.slice(0, busy ? 3 : 1)) {
    add('medications', {
      id: id(),
      name,
      dose,
      times,
      weekdays: EVERY_WEEKDAY,
      active: true,
      since,
    });
  }
  const goalId = id();
  if (!bare)
    add('goals', {
      id: goalId,
      title: 'Lie down before I need to',
      period: 'daily',
      target: 2,
      createdAt: since,
      archived: false,
    });

  const over: boolean[] = [];
  let drift = normal();
  let crashEnds = -1;
  dates.forEach((date, index) => {
    const at = (minutes: number): string => stampAt(momentOf(date, clockFromMinutes(minutes)));
    const budget = budgetAt(index);
    if (index < days - 1 && budgetAt(index + 1) !== budget)
      add('pastDefaultBudgets', { until: date, budget });
    drift = CARRY_OVER * drift + 0.8 * normal();
    const lateCost =
      link * sum(LINK_SHAPE.map((share, lag) => (over[index - lag - 1] ? share : 0)));
    const fatigue =
      4.5 +
      drift +
      (WEEKLY_RHYTHM[weekdayOf(date) - 1] ?? 0) +
      lateCost +
      (settings.defaultBudget - budget) * 0.2;
    // People do less when they feel worse, and more at the weekend.
    const effort = Math.max(
      0,
      Math.round(
        budget * (0.85 - 0.08 * (fatigue - 5) + (weekdayOf(date) > 5 ? 0.08 : 0) + 0.24 * normal()),
      ),
    );
    over.push(effort > budget);

    if (!bare && fatigue > 7.2 && index > crashEnds + 2) {
      crashEnds = index + 1 + Math.floor(random() * 3);
      const end =
        crashEnds < days
          ? stampAt(momentOf(shiftDate(date, crashEnds - index), '11:00'))
          : undefined;
      const triggerTypeId = activities[Math.floor(random() * 3) + 2]?.id;
      const symptomIds = ['fatigue', 'pem', random() < 0.6 ? 'brainFog' : 'pain'].map(symptomId);
      add('crashes', {
        id: id(),
        start: at(540),
        end,
        severity: 3 + Math.floor(random() * 2),
        triggerTypeId,
        symptomIds,
      });
    }
    if (random() < missing) return;

    for (let [left, number] = [effort, 0]; left > 0 || number < (busy ? 12 : 1); number += 1) {
      const fitting = activities.filter(({ cost }) => cost <= left);
      const type = fitting[Math.floor(random() * fitting.length)] ?? diary.activityTypes[0];
      add('activityEntries', {
        id: id(),
        typeId: type?.id ?? '',
        date,
        time: at(480 + number * 30),
        cost: type?.cost ?? 0,
      });
      left -= type?.cost ?? left;
    }
    const rate = (key: string, minutes: number, value: number): void =>
      add('symptomEntries', { id: id(), typeId: symptomId(key), date, at: at(minutes), value });
    for (let round = 0; round < (busy ? 3 : 1); round += 1) {
      const minutes = 600 + round * 240;
      rate('fatigue', minutes, rating(fatigue + 0.6 * normal()));
      if (bare) return;
      rate('brainFog', minutes + 1, rating(fatigue - 1 + normal()));
      rate('mood', minutes + 2, rating(10.5 - fatigue + normal()));
      if (!busy && random() < 0.7) continue;
      rate('pain', minutes + 3, rating(3 + normal()));
      rate('pem', minutes + 4, rating(1 + lateCost * 2 + normal()));
      rate('heartRate', minutes + 5, Math.round(88 + 9 * normal()));
    }
    const bedtime = stampAt(
      momentOf(shiftDate(date, -1), clockFromMinutes(1320 + Math.floor(random() * 8) * 15)),
    );
    const wake = at(390 + rating(fatigue) * 15);
    const refreshment = rating(10 - fatigue + 1.5 * normal());
    add('sleepEntries', {
      id: id(),
      bedtime,
      wake,
      refreshment,
      wakeUps: Math.floor(random() * 4),
    });
    for (const { id: medicationId, times } of date === lastDay ? [] : diary.medications) {
      for (const slot of times) {
        const scheduledAt = stampAt(momentOf(date, slot));
        add('doseEvents', {
          id: id(),
          medicationId,
          slot,
          scheduledAt,
          status: random() < 0.95 ? 'taken' : 'skipped',
          actedAt: scheduledAt,
        });
      }
    }
    if (busy) rate('sleepQuality', 530, refreshment);
    if (busy) add('goalProgress', { goalId, periodKey: date, count: 1 });
    if (busy || random() < 0.15)
      add('journalEntries', {
        id: id(),
        kind: 'journal',
        at: at(1260),
        text: 'A slow day. Sat by the window for a while, then rested in the dark.',
      });
  });
  return diary;
}
