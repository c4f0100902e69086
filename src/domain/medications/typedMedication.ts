// The medication form as it is typed, and how that is read. A choice that hides a field keeps its text.
import { type FieldErrors, InputError } from '../inputError';
import { freshId } from '../records/edits';
import { CYCLE_DAYS, GAP_MINUTES, type Medication } from '../records/records';
import { fullDate } from '../time/dateText';
import { type Clock, type DateKey, EVERY_WEEKDAY, lengthOf, shiftDate } from '../time/days';
import { readClock, readWhole, requireClock, requireDate } from '../time/typed';
import { type MedicationDraft, stateOf } from './medications';
import { datedDosesOf, doseOn, type ScheduleDoses, slotsOf } from './schedule';

export const COURSE_DAYS = { min: 1, max: 365 };
export const INTERVAL_DAYS = { min: 2, max: CYCLE_DAYS.max };
const USUAL_TIMES = ['08:00', '20:00', '13:00', '22:00', '17:00'];
const USUAL_COURSE_DAYS = 7;

export type Pattern = 'daily' | 'weekdays' | 'interval' | 'cycle' | 'asNeeded';
export type Ending = 'never' | 'afterDays' | 'onDate';

export interface TypedMedication extends Pick<
  MedicationDraft,
  'id' | 'state' | 'name' | 'times' | 'weekdays' | 'remindersOff'
> {
  /** Today's dose. */
  dose: string;
  /** The dose and the changes that led to today's. They stand while `dose` is left alone. */
  dosesSoFar: ScheduleDoses;
  /** Those still to come. */
  doseChanges: { key: string; from: string; dose: string }[];
  pattern: Pattern;
  interval: string;
  daysOn: string;
  daysOff: string;
  hasDates: boolean;
  firstDate: string;
  ending: Ending;
  courseDays: string;
  lastDate: string;
  gapHours: string;
  tookEarlierToday: boolean;
}

type TimeText = (clock: Clock) => string;

export const countsDays = (pattern: Pattern): boolean =>
  pattern === 'interval' || pattern === 'cycle';

export function withAnotherTime(
  times: TypedMedication['times'],
  timeText: TimeText,
): TypedMedication['times'] {
  const free = USUAL_TIMES.find((time) => !times.some(({ text }) => readClock(text) === time));
  return [...times, { slot: freshId(), text: free ? timeText(free) : '' }];
}

function patternOf({ times, cycle, weekdays }: Medication): Pattern {
  if (!times.length) return 'asNeeded';
  if (cycle?.off) return cycle.on === 1 && cycle.off < INTERVAL_DAYS.max ? 'interval' : 'cycle';
  return new Set(weekdays).size === 7 ? 'daily' : 'weekdays';
}

export function blankMedication(today: DateKey, timeText: TimeText): TypedMedication {
  return {
    id: freshId(),
    state: 'active',
    name: '',
    dose: '',
    dosesSoFar: { dose: '' },
    doseChanges: [],
    pattern: 'daily',
    times: withAnotherTime([], timeText),
    weekdays: [],
    interval: `${INTERVAL_DAYS.min}`,
    daysOn: '',
    daysOff: '',
    hasDates: false,
    firstDate: fullDate(today),
    ending: 'never',
    courseDays: `${USUAL_COURSE_DAYS}`,
    lastDate: fullDate(shiftDate(today, USUAL_COURSE_DAYS - 1)),
    gapHours: '',
    remindersOff: false,
    tookEarlierToday: false,
  };
}

function typedDates({ firstDate, lastDate }: Medication): Partial<TypedMedication> {
  if (!firstDate && !lastDate) return {};
  const start = { hasDates: true, firstDate: firstDate ? fullDate(firstDate) : '' };
  if (!lastDate) return start;
  const days = firstDate ? lengthOf({ from: firstDate, to: lastDate }) : Infinity;
  const end = { ...start, lastDate: fullDate(lastDate) };
  return days <= COURSE_DAYS.max
    ? { ...end, ending: 'afterDays', courseDays: `${days}` }
    : { ...end, ending: 'onDate' };
}

export function typedMedication(
  medication: Medication,
  today: DateKey,
  timeText: TimeText,
): TypedMedication {
  const { id, name, dose, cycle, gapMinutes } = medication;
  const pattern = patternOf(medication);
  const changes = datedDosesOf(medication);
  const times = slotsOf(medication).map(({ slot, time }) => ({ slot, text: timeText(time) }));
  return {
    ...blankMedication(today, timeText),
    id,
    name,
    pattern,
    state: stateOf(medication),
    remindersOff: medication.remindersOff ?? false,
    dose: doseOn(medication, today),
    dosesSoFar: { dose, doseChanges: changes.filter(({ from }) => from <= today) },
    doseChanges: changes
      .filter(({ from }) => from > today)
      .map((change) => ({ key: change.from, from: fullDate(change.from), dose: change.dose })),
    ...(times.length > 0 && { times }),
    ...(pattern === 'weekdays' && { weekdays: medication.weekdays }),
    ...(cycle && pattern === 'interval' && { interval: `${cycle.off + 1}` }),
    ...(cycle && pattern === 'cycle' && { daysOn: `${cycle.on}`, daysOff: `${cycle.off}` }),
    ...typedDates(medication),
    ...(gapMinutes && { gapHours: `${Number((gapMinutes / 60).toFixed(2))}` }),
  };
}

function requireDays(field: string, text: string, { min, max }: typeof CYCLE_DAYS): number {
  const days = readWhole(text.replace(/days?\s*$/i, ''));
  if (days >= min && days <= max) return days;
  throw new InputError({ [field]: `Type a number of days from ${min} to ${max}.` });
}

function readCycle(typed: TypedMedication): Pick<MedicationDraft, 'cycle'> {
  if (typed.pattern === 'interval') {
    return { cycle: { on: 1, off: requireDays('interval', typed.interval, INTERVAL_DAYS) - 1 } };
  }
  if (typed.pattern !== 'cycle') return {};
  const on = requireDays('daysOn', typed.daysOn, CYCLE_DAYS);
  return { cycle: { on, off: requireDays('daysOff', typed.daysOff, CYCLE_DAYS) } };
}

function readDates(
  typed: TypedMedication,
  today: DateKey,
): Pick<MedicationDraft, 'firstDate' | 'lastDate'> {
  const { pattern, ending } = typed;
  if (pattern === 'asNeeded' || !(typed.hasDates || countsDays(pattern))) return {};
  const readFirst = (): DateKey => requireDate('firstDate', typed.firstDate, today);
  if (ending === 'afterDays') {
    const firstDate = readFirst();
    const days = requireDays('courseDays', typed.courseDays, COURSE_DAYS);
    return { firstDate, lastDate: shiftDate(firstDate, days - 1) };
  }
  return {
    firstDate: typed.firstDate.trim() || countsDays(pattern) ? readFirst() : undefined,
    lastDate: ending === 'onDate' ? requireDate('lastDate', typed.lastDate, today) : undefined,
  };
}

function readDoses(typed: TypedMedication, today: DateKey): ScheduleDoses {
  const coming = typed.doseChanges.map((change, index) => {
    const field = `doseChanges.${index}`;
    const from = requireDate(`${field}.from`, change.from, today);
    if (from < today) throw new InputError({ [`${field}.from`]: 'Choose today or a later date.' });
    if (!change.dose.trim())
      throw new InputError({ [`${field}.dose`]: 'Type the new dose, or remove this change.' });
    return { from, dose: change.dose };
  });
  const isSameDose = typed.dose.trim() === doseOn(typed.dosesSoFar, today);
  const { dose, doseChanges = [] } = isSameDose ? typed.dosesSoFar : { dose: typed.dose };
  const begun = doseChanges.filter(({ from }) => !coming.some((other) => other.from === from));
  return { dose, doseChanges: [...coming, ...begun] };
}

function readGap({ pattern, gapHours }: TypedMedication): Pick<MedicationDraft, 'gapMinutes'> {
  if (pattern !== 'asNeeded' || !gapHours.trim()) return {};
  const [, whole = '', fraction = ''] =
    /^(\p{Nd}*)(?:[.,\u066b](\p{Nd}*))?\s*(?:h|hrs?|hours?)?$/iu.exec(gapHours.trim()) ?? [];
  const hours = readWhole(whole + fraction) / 10 ** [...fraction].length;
  const gapMinutes = Math.round(hours * 60);
  if (gapMinutes >= GAP_MINUTES.min && gapMinutes <= GAP_MINUTES.max) return { gapMinutes };
  throw new InputError({
    gapHours: `Type hours like 4 or 4.5, up to ${GAP_MINUTES.max / 60}, or leave it empty.`,
  });
}

/** Throws the messages for every part that cannot be read, together. */
export function readMedication(
  typed: TypedMedication,
  today: DateKey,
  twelveHour: boolean,
): MedicationDraft {
  const errors: FieldErrors = {};
  const noting = <Part>(read: () => Part): Part | undefined => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      Object.assign(errors, error.fields);
      return undefined;
    }
  };
  const { id, state, name, dose, remindersOff, pattern } = typed;
  const times = pattern === 'asNeeded' ? [] : typed.times;
  times.forEach(({ text }, index) =>
    noting(() => requireClock(`times.${index}`, text, twelveHour)),
  );
  const draft: MedicationDraft = {
    id,
    state,
    name,
    dose,
    remindersOff,
    times,
    weekdays: pattern === 'weekdays' ? typed.weekdays : EVERY_WEEKDAY,
    ...noting(() => readCycle(typed)),
    ...noting(() => readDates(typed, today)),
    ...noting(() => readDoses(typed, today)),
    ...noting(() => readGap(typed)),
  };
  if (Object.keys(errors).length) throw new InputError(errors);
  return draft;
}
