/** The mean of the values from one index to another, both included. Null if there are none. */
export type WindowMean = (from: number, to: number) => number | null;

/** Means of any stretch of a series with blanks. Running totals make each one a subtraction. */
export function windowMeans(series: readonly (number | null)[]): WindowMean {
  const totals = [0];
  const counts = [0];
  let total = 0;
  let count = 0;
  for (const value of series) {
    total += value ?? 0;
    count += value === null ? 0 : 1;
    totals.push(total);
    counts.push(count);
  }
  return (from, to) => {
    const start = Math.max(0, from);
    const end = Math.max(0, to + 1);
    const inWindow = (counts[end] ?? count) - (counts[start] ?? count);
    return inWindow > 0 ? ((totals[end] ?? total) - (totals[start] ?? total)) / inWindow : null;
  };
}
