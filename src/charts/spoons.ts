import type { SpoonBalance } from '../domain/spoons/spoons';
import { type Drawing, round } from './drawing';

const SPOON = { width: 18, height: 44 };

function spoon(x: number, y: number, scale: number): string {
  const s = (value: number): number => round(value * scale);
  return (
    `M${round(x + s(9))} ${round(y + s(1))}` +
    `c${s(4.6)} 0 ${s(8)} ${s(4.6)} ${s(8)} ${s(10)}c0 ${s(4.6)} ${s(-2.4)} ${s(8)} ${s(-6)} ${s(9.5)}` +
    `l${s(1.4)} ${s(19)}c${s(0.3)} ${s(4.6)} ${s(-7.1)} ${s(4.6)} ${s(-6.8)} 0l${s(1.4)} ${s(-19)}` +
    `c${s(-3.6)} ${s(-1.5)} ${s(-6)} ${s(-4.9)} ${s(-6)} ${s(-9.5)}c0 ${s(-5.4)} ${s(3.4)} ${s(-10)} ${s(8)} ${s(-10)}z`
  );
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

/**
 * One spoon for each in the budget: solid if free, dashed if planned, an outline if used.
 * The height depends on the budget alone, so the controls below never move.
 */
export function spoonMeter(
  { budget, remaining, planned }: SpoonBalance,
  width: number,
  low: boolean,
): Drawing {
  const perRow = budget <= 15 ? Math.max(10, budget) : budget <= 20 ? 10 : budget <= 45 ? 15 : 20;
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
