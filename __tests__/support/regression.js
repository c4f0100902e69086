// A second way to work out a regression, by its normal equations, to check the app's against.
const dot = (a, b) => a.reduce((total, value, index) => total + value * b[index], 0);

/** The coefficient of each column. One that the earlier ones explain gets 0. */
export function coefficients(rows, outcomes) {
  const columns = rows[0].map((_, index) => rows.map((row) => row[index]));
  const system = columns.map((a) => [...columns.map((b) => dot(a, b)), dot(a, outcomes)]);
  const solved = columns.map((_, pivot) => {
    const size = system[pivot][pivot];
    if (Math.abs(size) < 1e-7) return false;
    system[pivot] = system[pivot].map((value) => value / size);
    system.forEach((row, index) => {
      if (index === pivot) return;
      system[index] = row.map((value, place) => value - row[pivot] * system[pivot][place]);
    });
    return true;
  });
  return system.map((row, index) => (solved[index] ? row.at(-1) : 0));
}
