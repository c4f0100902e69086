import type { OnProgress } from './format';

const WORK_MILLISECONDS = 50;

/** Long work awaits the result between steps. Now and then that shows progress and frees the screen. */
export function pacer(onProgress?: OnProgress): (share: number) => Promise<void> {
  let restedAt = performance.now();
  return async (share) => {
    if (performance.now() - restedAt < WORK_MILLISECONDS) return;
    onProgress?.(share);
    await new Promise((resolve) => setTimeout(resolve, 0));
    restedAt = performance.now();
  };
}
