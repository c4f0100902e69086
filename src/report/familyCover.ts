import { spoonRow } from '../charts/spoons';
import { type CrashFigures, crashFigures } from '../domain/insights/crashPattern';
import { typicalBudget, whatEnergyBuys } from '../domain/insights/energy';
import { averageOf, type Period } from '../domain/insights/period';
import { openCrashes } from '../domain/records/crashOverlaps';
import { sparseCaveat } from '../wording/coverage';
import { NOT_ENDED } from '../wording/crashes';
import { budgetSpread, costText } from '../wording/energy';
import { LATE_COST } from '../wording/overBudget';
import { daysText, outOfTen, spoonsText } from '../wording/units';
import { excerpt, paragraph } from '../wording/words';
import { overBudget } from './coverFinding';
import { isCrowded, roomTakenBy } from './coverParts';
import { timeline } from './coverTimeline';
import { html, type Markup } from './markup';
import { passage } from './passage';
import type { Report } from './request';
import { svg } from './svg';

const headline = (figure: string, meaning: string): Markup =>
  html`<div class="headline"><p class="figure">${figure}</p><p>${meaning}</p></div>`;

function crashLengths({ count, daysInCrash, longest }: CrashFigures): string {
  const length = daysText(longest);
  if (count > 1) {
    return `There were ${count}; the ${count === 2 ? 'longer' : 'longest'} lasted ${length}.`;
  }
  const runsPastRange = longest > daysInCrash;
  return `There was one, lasting ${length}${runsPastRange ? ' in all' : ''}.`;
}

function crashHeadline(period: Period): Markup {
  const figures = crashFigures(period);
  const { count, daysInCrash } = figures;
  const open = openCrashes(period.crashes).length;
  if (!count) return headline('No crash logged', 'Symptoms can be heavy without one.');
  return headline(
    `${daysInCrash} of ${daysText(period.days.length)}`,
    paragraph(
      `${daysInCrash === 1 ? 'was' : 'were'} spent in a crash.`,
      crashLengths(figures),
      open > 0 && `${open === 1 ? 'One is' : `${open} are`} ${NOT_ENDED}.`,
      sparseCaveat(period),
    ),
  );
}

function fatigueHeadline({ days }: Period): Markup {
  const fatigue = averageOf(days, 'fatigue');
  if (!fatigue) return headline('Not rated', 'Fatigue was not logged on these days.');
  return headline(
    outOfTen(fatigue),
    `was the average fatigue, where 10 is the worst. It was rated on ${daysText(fatigue.days)}.`,
  );
}

function budgetHeadline(period: Period): Markup {
  const budget = typicalBudget(period);
  const spread = budgetSpread(budget);
  return headline(
    spoonsText(budget.typical),
    spread
      ? `of energy had to cover a typical day. The budget ran ${spread}.`
      : 'of energy had to cover each whole day.',
  );
}

function energyBuys(period: Period, crowded: boolean): Markup {
  const { typical } = typicalBudget(period);
  const items = whatEnergyBuys(period).map((activity) => {
    const { name, typicalCost } = activity;
    const drawn = svg(spoonRow(typicalCost, 150, crowded ? 0.5 : 0.9), spoonsText(typicalCost));
    const hasWideLetters = roomTakenBy(name) > name.length;
    return html`
      <div>
        ${drawn}
        <p>${excerpt(name, hasWideLetters ? 16 : 32)}: ${costText(activity)}&nbsp;of&nbsp;${typical}</p>
      </div>`;
  });
  return html`
    <h2>What a day's energy buys</h2>
    <p>A spoon is a personal measure of energy. Thinking, talking and noise cost spoons too.</p>
    <div class="row buys">${items}</div>`;
}

export function familyTitle({ days }: Period): string {
  if (days.length === 1) return 'How this day has been';
  return `How ${days.length === 7 ? 'this week has' : `these ${days.length} days have`} been`;
}

export function familyPage(report: Report): Markup {
  const { period, request, shows } = report;
  const { whatHelps, duringCrash } = request;
  const crowded = isCrowded(report);
  const headlines = [
    shows('crashes') && crashHeadline(period),
    shows('symptoms') && fatigueHeadline(period),
    shows('budget') && budgetHeadline(period),
  ];
  const passages = [
    passage('What helps, in my words', whatHelps),
    passage('During a crash', duringCrash),
  ];
  return html`
    <div class="row headlines">${headlines}</div>
    <p class="muted">
      A crash is a spell when the illness gets much worse.
      Pacing is fitting effort to the energy there is.
    </p>
    ${shows('budget') && energyBuys(period, crowded)}
    ${timeline(report, crowded ? 44 : 66, LATE_COST)}
    ${overBudget(report)}
    <div class="row">${passages}</div>`;
}
