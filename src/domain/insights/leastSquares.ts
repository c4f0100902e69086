// Just enough linear algebra to allow for what other columns of figures explain.
import { ROUNDING_MARGIN } from './comparison';

export type Column = readonly number[];

/** The dot product, with `b` rotated by `shift` places. */
export function dot(a: Column, b: Column, shift = 0): number {
  let total = 0;
  for (let i = 0; i < a.length; i += 1) total += (a[i] ?? 0) * (b[(i + shift) % b.length] ?? 0);
  return total;
}

export const isZero = (column: Column): boolean => dot(column, column) < ROUNDING_MARGIN;

/** What is left of a column after removing what an orthogonal basis explains. */
export const remainder = (column: Column, basis: readonly Column[]): Column =>
  basis.reduce((rest, axis) => {
    const weight = dot(rest, axis) / dot(axis, axis);
    return rest.map((value, i) => value - weight * (axis[i] ?? 0));
  }, column);

/** A column that the earlier ones explain is dropped. */
export function orthogonalBasis(columns: readonly Column[]): Column[] {
  const basis: Column[] = [];
  for (const column of columns) {
    const axis = remainder(column, basis);
    if (!isZero(axis)) basis.push(axis);
  }
  return basis;
}
