import { overPlanned, overspent } from '../domain/spoons/dayGlance';
import type { SpoonBalance } from '../domain/spoons/spoons';
import { type Drawing, type Ink, round } from './drawing';

const SPOON = { width: 18, height: 44 };

/** The outline of one spoon, from the top of its bowl: SVG path commands and their numbers. */
const OUTLINE: [string, number[]][] = [
  ['c', [4.6, 0, 8, 4.6, 8, 10]],
  ['c', [0, 4.6, -2.4, 8, -6, 9.5]],
  ['l', [1.4, 19]],
  ['c', [0.3, 4.6, -7.1, 4.6, -6.8, 0]],
  ['l', [1.4, -19]],
  ['c', [-3.6, -1.5, -6, -4.9, -6, -9.5]],
  ['c', [0, -5.4, 3.4, -10, 8, -10]],
];

function spoon(x: number, y: number, scale: number): string {
  const scaled = (value: number): number => round(value * scale);
  const steps = OUTLINE.map(([command, numbers]) => command + numbers.map(scaled).join(' '));
  return `M${round(x + scaled(9))} ${round(y + scaled(1))}${steps.join('')}z`;
}

/** One spoon's outline, at the top left. */
export const spoonOutline = (scale: number): string => spoon(0, 0, scale);

const HEAP_PITCH = SPOON.width + 3;
export const heapWidth = (count: number, height: number): number =>
  (count * HEAP_PITCH * height) / SPOON.height;

/** Every one of `count` spoons, as large as the box allows. Those past `within` are dark. */
export function spoonHeap(count: number, within: number, width: number, height: number): Drawing {
  const scaleIn = (rows: number): number =>
    Math.min(height / rows / SPOON.height, width / Math.ceil(count / rows) / HEAP_PITCH);
  let rows = 1;
  for (let more = 2; more <= count; more += 1) if (scaleIn(more) > scaleIn(rows)) rows = more;
  const scale = scaleIn(rows);
  const perRow = Math.ceil(count / rows);
  const top = height - rows * SPOON.height * scale;
  const spoons = Array.from({ length: count }, (_, index) =>
    spoon(
      (index % perRow) * HEAP_PITCH * scale,
      top + Math.floor(index / perRow) * SPOON.height * scale,
      scale,
    ),
  );
  return {
    width,
    height,
    fontSize: 0,
    shapes: [
      { kind: 'fill', ink: 'bar', d: spoons.slice(0, within).join('') },
      { kind: 'fill', ink: 'over', d: spoons.slice(within).join('') },
    ],
  };
}

function spoonsPerRow(budget: number): number {
  if (budget <= 15) return Math.max(10, budget);
  if (budget <= 20) return 10;
  return budget <= 45 ? 15 : 20;
}

/** Spoons are packed no closer than this. */
const LEAST_PITCH = 11;
const ROW_GAP = 4;

interface Grid {
  perRow: number;
  pitch: number;
  scale: number;
  rowHeight: number;
}

function gridOf(perRow: number, width: number, largestScale: number): Grid {
  const pitch = Math.min(width / perRow, 36);
  const scale = Math.min(largestScale, (pitch - 3) / SPOON.width);
  return { perRow, pitch, scale, rowHeight: SPOON.height * scale + ROW_GAP };
}

/** Spoons beyond the budget share its rows, packed closer, for as long as they can be told apart. */
function layOut(budget: number, count: number, width: number): Grid & { height: number } {
  const usual = gridOf(spoonsPerRow(budget), width, budget <= 15 ? 1 : 0.72);
  const rows = Math.ceil(budget / usual.perRow);
  const packed = Math.min(Math.ceil(count / rows), Math.floor(width / LEAST_PITCH));
  const grid = gridOf(Math.max(usual.perRow, packed), width, usual.scale);
  const needed = Math.ceil(count / grid.perRow) * grid.rowHeight;
  return { ...grid, height: Math.max(rows * usual.rowHeight, needed) - 2 };
}

/**
 * One spoon for each in the budget: solid if free, dashed if planned, an outline if used. Those
 * used or planned beyond it stand past a line. `ink` is for the free and planned ones.
 */
export function spoonMeter(balance: SpoonBalance, width: number, ink: Ink): Drawing {
  const { budget, remaining, planned } = balance;
  const left = Math.max(0, remaining);
  const free = Math.max(0, left - planned);
  const spentTo = budget + overspent(balance);
  const count = spentTo + overPlanned(balance);
  const { perRow, pitch, scale, rowHeight, height } = layOut(budget, count, width);
  const xOf = (index: number): number => 1 + (index % perRow) * pitch;
  const yOf = (index: number): number => Math.floor(index / perRow) * rowHeight;
  const run = (from: number, to: number): string => {
    let d = '';
    for (let index = from; index < to; index += 1) d += spoon(xOf(index), yOf(index), scale);
    return d;
  };
  const lineX = round(xOf(budget - 1) + (pitch + SPOON.width * scale) / 2);
  const line = `M${lineX} ${round(yOf(budget - 1))}v${round(rowHeight - ROW_GAP)}`;
  const dashed = { kind: 'stroke', width: 1.5, dash: '3 2.5' } as const;
  return {
    width,
    height,
    fontSize: 0,
    shapes: [
      { kind: 'fill', ink, d: run(0, free) },
      { ...dashed, ink, d: run(free, left) },
      { kind: 'stroke', ink: 'guide', width: 1, d: run(left, budget) },
      { kind: 'stroke', ink: 'over', width: 1.5, d: run(budget, spentTo) },
      { ...dashed, ink: 'over', d: run(spentTo, count) },
      { kind: 'stroke', ink: 'label', width: 1, dash: '2 2', d: count > budget ? line : '' },
    ],
  };
}
