import type { SpoonBalance } from '../domain/spoons/spoons';
import { type Drawing, round } from './drawing';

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

/** A row of whole spoons, packed closer when there are many. */
export function spoonRow(count: number, width: number, scale: number): Drawing {
  const size = Math.min(scale, width / count / (SPOON.width + 2));
  const d = Array.from({ length: count }, (_, index) =>
    spoon(index * (SPOON.width + 2) * size, 0, size),
  ).join('');
  return {
    width,
    height: SPOON.height * scale,
    fontSize: 0,
    shapes: [{ kind: 'fill', ink: 'bar', d }],
  };
}

function spoonsPerRow(budget: number): number {
  if (budget <= 15) return Math.max(10, budget);
  if (budget <= 20) return 10;
  return budget <= 45 ? 15 : 20;
}

/**
 * One spoon for each in the budget: solid if free, dashed if planned, an outline if used.
 * The height depends on the budget alone, so the controls below never move.
 */
export function spoonMeter(
  { budget, remaining, planned }: SpoonBalance,
  width: number,
  low: boolean,
): Drawing {
  const perRow = spoonsPerRow(budget);
  const pitch = Math.min(width / perRow, 36);
  const scale = Math.min(budget <= 15 ? 1 : 0.72, (pitch - 3) / SPOON.width);
  const rowHeight = SPOON.height * scale + 4;
  const run = (from: number, to: number): string => {
    let d = '';
    for (let index = from; index < to; index += 1) {
      d += spoon(1 + (index % perRow) * pitch, Math.floor(index / perRow) * rowHeight, scale);
    }
    return d;
  };
  const left = Math.max(0, remaining);
  const free = Math.max(0, left - planned);
  const ink = low ? 'over' : 'bar';
  return {
    width,
    height: Math.ceil(budget / perRow) * rowHeight - 2,
    fontSize: 0,
    shapes: [
      { kind: 'fill', ink, d: run(0, free) },
      { kind: 'stroke', ink, width: 1.5, dash: '3 2.5', d: run(free, left) },
      { kind: 'stroke', ink: 'guide', width: 1, d: run(left, budget) },
    ],
  };
}
