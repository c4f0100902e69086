import type { OnProgress } from './format';

const WORK_MILLISECONDS = 50;
/** Showing progress draws the screen again, which takes longer than a pause alone. */
const SMALLEST_STEP_SHOWN = 0.04;

/** Long work awaits the result between steps. Now and then that shows progress and frees the screen. */
export function pacer(onProgress?: OnProgress): (share: number) => Promise<void> {
  let restedAt = performance.now();
  let shareShown = -Infinity;
  return async (share) => {
    if (performance.now() - restedAt < WORK_MILLISECONDS) return;
    if (share - shareShown >= SMALLEST_STEP_SHOWN) {
      shareShown = share;
      onProgress?.(share);
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
    restedAt = performance.now();
  };
}
