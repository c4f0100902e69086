// What gives way on a crowded page, and in which order. The user's words, the headline figures,
// heart rate and the current medications never do.
import type { AfterOverBudget } from '../../domain/insights/afterOverBudget';
import { TEXT_SIZE } from '../measure';

export interface Layout {
  /** More lines to discuss than this run on. */
  mostBullets: number;
  /** Which results of the search for a pattern after days over budget are told. */
  findings: readonly AfterOverBudget['state'][];
  /** What a spoon, a crash and the chart's marks are. */
  definitions: boolean;
  /** In the chart's own units. Null leaves the chart off. */
  panelHeight: number | null;
  /** Of each small table. Zero leaves them off. */
  rows: number;
  /** More dose times than this are counted, not listed. */
  mostTimes: number;
  /** The medications as a table, or as lines across the page. */
  asTable: boolean;
  /** Ended medications, and what a dose was before. */
  history: boolean;
  /** Each medication's own counts, and the date of its last change. */
  counts: boolean;
  /** Of the medications' lines. */
  listSize: number;
}

export const ROOMY: Layout = {
  mostBullets: 8,
  findings: ['higher', 'unclear'],
  definitions: true,
  panelHeight: 56,
  rows: 8,
  mostTimes: 6,
  asTable: true,
  history: true,
  counts: true,
  listSize: TEXT_SIZE,
};

/** Each step keeps those before it, unless it says otherwise. */
export const STEPS: Partial<Layout>[] = [
  { findings: ['higher'] },
  { panelHeight: 44, rows: 6 },
  { panelHeight: 36, rows: 5 },
  { findings: [] },
  { panelHeight: 30, rows: 4, mostTimes: 3 },
  { definitions: false },
  { mostBullets: 0 },
  { rows: 3, mostTimes: 2 },
  { asTable: false, mostTimes: 1 },
  { panelHeight: null, definitions: true, asTable: true, rows: 5, mostTimes: 3 },
  { asTable: false, rows: 3, mostTimes: 1 },
  { history: false, definitions: false },
  { rows: 0 },
  { counts: false },
  // Only names and doses of several lines each come this far. Smaller is better than cut.
  ...[9, 8, 7, 6, 5].map((listSize) => ({ listSize })),
];
