import { byPosture } from '../domain/insights/heartRate';
import type { Day } from '../domain/insights/period';
import { type SymptomFigures, symptomFigures } from '../domain/insights/symptoms';
import { higherIsBetter } from '../domain/records/libraries';
import { subjectName } from '../wording/trends';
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
function ratingCells({ type, min, max }: SymptomFigures, average: number): string[] {
  return higherIsBetter(type)
    ? ['0–10, higher is better', oneDecimal(average), `${max} (lowest ${min})`]
    : ['0–10, higher is worse', oneDecimal(average), `${max}`];
}

function rowsOf(symptom: SymptomFigures, days: readonly Day[]): string[][] {
  const { type, average, daysRated } = symptom;
  if (type.kind === 'scale' && average !== null) {
    return [[type.name, ...ratingCells(symptom, average), `${daysRated}`]];
  }
  return byPosture(days, type.id).map((figures) => [
    subjectName({ kind: 'symptom', type, posture: figures.posture }),
    'beats a minute (bpm)',
    figures.average ? `${Math.round(figures.average.value)}` : 'no posture',
    `range ${figures.min} to ${figures.max}`,
    `${figures.daysRated}`,
  ]);
}

export function symptomSection({ period: { diary, days } }: Report): Markup {
  const symptoms = symptomFigures(diary, days);
  if (!symptoms.length) return section(TITLE, 'Symptoms were not logged.');
  const intro = paragraph(
    'Each day counts once in an average, however often it was rated.',
    symptoms.some(({ type }) => type.key === 'pem') && PEM_MEANS,
  );
  const rows = symptoms.flatMap((symptom) => rowsOf(symptom, days));
  return section(TITLE, intro, tables(COLUMNS, rows));
}
