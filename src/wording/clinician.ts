// The figures on a clinician's page. They describe, and never diagnose.
import { crashFigures, mayHideCrashes } from '../domain/insights/crashPattern';
import type { HeadlineBudget } from '../domain/insights/headlineBudget';
import { byPosture, pairsOf, pulsesOn, riseOf } from '../domain/insights/heartRate';
import { averageOf, type Day, type Period } from '../domain/insights/period';
import { HIGH_FATIGUE, highFatigueDays } from '../domain/insights/symptoms';
import { sum } from '../domain/lists';
import { durationText } from '../domain/time/dateText';
import { OPEN_CRASH } from './crashes';
import { budgetHeadline, crashHeadline, type Headline } from './plainWords';
import { riseFigure } from './trends';
import { crashesText, daysText } from './units';
import { counted, oneDecimal, paragraph, signed } from './words';

export const SPOONS_MEAN = 'Spoons are the patient’s own units of effort.';
export const CRASH_MEANS = 'A crash is post-exertional malaise.';
export const NOT_LOGGED_MEANS = 'Not logged does not mean not done.';

export const budgetFigure = (budget: HeadlineBudget): Headline =>
  budgetHeadline(budget, 'daily spoon budget');

export function crashFigure(period: Period): Headline {
  const { count, daysInCrash, longest } = crashFigures(period);
  if (!daysInCrash) return crashHeadline(period);
  return {
    figure: `${daysInCrash} of ${period.days.length}`,
    meaning:
      count > 1 ? `days in ${crashesText(count)}; longest ${daysText(longest)}` : 'days in a crash',
  };
}

export const crashCaveats = (period: Period): string =>
  paragraph(
    crashFigures(period).hasOpen && OPEN_CRASH,
    mayHideCrashes(period) && 'Most days were not logged, so crashes may be missing.',
  );

export function highFatigueFigure({ days }: Period): Headline | null {
  const fatigue = averageOf(days, 'fatigue');
  return (
    fatigue && {
      figure: `${highFatigueDays(days)} of ${fatigue.days}`,
      meaning: `rated days with fatigue ${HIGH_FATIGUE} or more`,
    }
  );
}

export function sleepFigure({ days }: Period): Headline | null {
  const minutes = averageOf(days, 'sleepMinutes');
  const refreshment = averageOf(days, 'refreshment');
  if (!minutes || !refreshment) return null;
  return {
    figure: durationText(minutes.value),
    meaning: `in bed, on ${daysText(minutes.days)}; refreshed ${oneDecimal(refreshment.value)} of 10`,
  };
}

const POSTURE_NAMES = { lying: 'Lying', sitting: 'Sitting', standing: 'Standing' };

const spanText = (lowest: number, highest: number): string =>
  lowest === highest ? signed(lowest) : `${signed(lowest)} to ${signed(highest)}`;

function riseSentence(days: readonly Day[], typeId: string): string | null {
  const rise = riseOf(days, typeId);
  if (!rise) return null;
  const change = `From lying to standing: ${rise.pairs > 1 ? 'typically ' : ''}${riseFigure(rise)}`;
  if (rise.pairs === 1) return `${change}, in 1 pair of readings.`;
  const rises = pairsOf(days, typeId).map((pair) => pair.rise);
  return `${change} (${spanText(Math.min(...rises), Math.max(...rises))}), in ${rise.pairs} pairs of readings.`;
}

/** Each posture apart, then the rise on standing. Empty if there was no reading. */
export function heartRateSentences(days: readonly Day[], typeId: string): string {
  const postures = byPosture(days, typeId).map(({ posture, min, max }) => {
    const readings = sum(days.map((day) => pulsesOn(day, typeId, posture).length));
    const name = posture ? POSTURE_NAMES[posture] : 'Posture not given:';
    return `${name} ${spanText(min, max)} bpm (${counted(readings, 'reading')}).`;
  });
  return paragraph(...postures, riseSentence(days, typeId));
}
