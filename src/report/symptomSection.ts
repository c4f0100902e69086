import { type SymptomFigures, symptomFigures } from '../domain/insights/symptoms';
import { higherIsBetter } from '../domain/records/libraries';
import { oneDecimal, paragraph } from '../wording/words';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

const COLUMNS = [
  { title: 'Symptom', width: 30 },
  { title: 'Scale', width: 25 },
  { title: 'Average', width: 12 },
  { title: 'Maximum', width: 20 },
  { title: 'Days rated', width: 13 },
];

const TITLE = 'Symptom averages and maximums';
const PEM_MEANS =
  'PEM is post-exertional malaise: symptoms getting worse after effort, often a day or more later.';

/** The cells for its scale, average and maximum. */
function ratingCells({ type, average, min, max }: SymptomFigures): string[] {
  if (type.kind === 'bpm') {
    return ['beats a minute (bpm)', `${Math.round(average)}`, `range ${min} to ${max}`];
  }
  return higherIsBetter(type)
    ? ['0–10, higher is better', oneDecimal(average), `${max} (lowest ${min})`]
    : ['0–10, higher is worse', oneDecimal(average), `${max}`];
}

export function symptomSection({ period: { diary, days } }: Report): Markup {
  const symptoms = symptomFigures(diary, days);
  if (!symptoms.length) return section(TITLE, 'Symptoms were not logged.');
  const intro = paragraph(
    'Each day counts once in an average, however often it was rated.',
    symptoms.some(({ type }) => type.key === 'pem') && PEM_MEANS,
  );
  const rows = symptoms.map((symptom) => [
    symptom.type.name,
    ...ratingCells(symptom),
    `${symptom.daysRated}`,
  ]);
  return section(TITLE, intro, tables(COLUMNS, rows));
}
