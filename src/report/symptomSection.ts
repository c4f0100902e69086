import { byPosture } from '../domain/insights/heartRate';
import type { Day } from '../domain/insights/period';
import { type SymptomFigures, symptomFigures } from '../domain/insights/symptoms';
import { higherIsBetter } from '../domain/records/libraries';
import { oneDecimal, paragraph } from '../wording/words';
import { isolated } from './markup';
import type { Section } from './pagination';
import type { Report } from './request';
import { longTable } from './table';

const COLUMNS = [
  { title: 'Symptom', width: 34 },
  { title: 'Scale', width: 23 },
  { title: 'Average', width: 11 },
  { title: 'Maximum', width: 20 },
  { title: 'Days rated', width: 12 },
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
  const name = isolated(type.name);
  if (type.kind === 'scale' && average !== null) {
    return [[name, ...ratingCells(symptom, average), `${daysRated}`]];
  }
  return byPosture(days, type.id).map((figures) => [
    `${name}, ${figures.posture ?? 'no posture given'}`,
    'beats a minute (bpm)',
    figures.average ? `${Math.round(figures.average.value)}` : '–',
    figures.min < figures.max ? `range ${figures.min} to ${figures.max}` : `${figures.max}`,
    `${figures.daysRated}`,
  ]);
}

export function symptomSection({ period: { diary, days } }: Report): Section | null {
  const symptoms = symptomFigures(diary, days);
  if (!symptoms.length) return null;
  const intro = paragraph(
    'Each day counts once in an average, however often it was rated.',
    symptoms.some(({ type }) => type.key === 'pem') && PEM_MEANS,
  );
  const rows = symptoms.flatMap((symptom) => rowsOf(symptom, days));
  const hasPulse = symptoms.some(({ type }) => type.kind !== 'scale');
  const key = hasPulse ? 'Heart rate depends on posture, so it is averaged only within one.' : '';
  return { title: TITLE, intro, key, blocks: [longTable(COLUMNS, rows)] };
}
