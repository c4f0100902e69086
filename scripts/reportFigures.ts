// What `npm run report -- --format json` prints. docs/backup.md lists the keys.
import { afterOverBudget } from '../src/domain/insights/afterOverBudget';
import { findingRange } from '../src/domain/insights/comparison';
import { crashFigures } from '../src/domain/insights/crashPattern';
import { kindOf } from '../src/domain/insights/dayKinds';
import { heartRateRise } from '../src/domain/insights/heartRate';
import { averageOf, periodOf } from '../src/domain/insights/period';
import { sleepAndNextDay, sleepConclusion } from '../src/domain/insights/sleepAndNextDay';
import { symptomFigures } from '../src/domain/insights/symptoms';
import { sum } from '../src/domain/lists';
import { adherenceOf } from '../src/domain/medications/adherence';
import { dosesIn, shownTime } from '../src/domain/medications/doses';
import type { Diary } from '../src/domain/records/records';
import { sleepMinutes } from '../src/domain/records/sleep';
import { latestDate } from '../src/domain/time/currentDay';
import type { DateRange } from '../src/domain/time/days';
import { rangeSoFar } from '../src/report/request';

const twoDecimals = (value: number): number => Math.round(value * 100) / 100;

export function reportFigures(diary: Diary, range: DateRange, now: number): object {
  const today = latestDate(diary, now);
  const period = periodOf(diary, range, today);
  const { started, daysInCrash } = crashFigures(period);
  const sleepAverage = averageOf(period.days, 'sleepMinutes');
  const doses = dosesIn(diary, range, now);
  const lastDay = rangeSoFar(range, today).to;
  const year = periodOf(diary, findingRange(lastDay), today);
  return {
    days: period.days.map((day) => {
      const { date, budget, used, fatigue } = day;
      return { date, budget, used, fatigue, kind: kindOf(day) };
    }),
    symptoms: symptomFigures(diary, period.days).map(({ type, average, max, daysRated }) => ({
      name: type.name,
      average: average === null ? null : twoDecimals(average),
      max,
      daysRated,
    })),
    crashes: { started, daysInCrash },
    sleep: period.days
      .filter(({ sleeps }) => sleeps.length > 0)
      .map(({ date, sleeps }) => ({ date, minutes: sum(sleeps.map(sleepMinutes)) })),
    sleepAverage: sleepAverage && {
      minutes: twoDecimals(sleepAverage.value),
      nights: sleepAverage.days,
    },
    doses: doses.map((dose) => ({
      name: dose.name,
      dose: dose.dose,
      date: dose.date,
      time: shownTime(dose),
      status: dose.status,
    })),
    heartRateRise: heartRateRise(diary, period.days),
    adherence: adherenceOf(doses),
    afterOverBudget: afterOverBudget(diary, lastDay).state,
    sleepAndNextDay: sleepConclusion(sleepAndNextDay(period).suggestion, year),
  };
}
