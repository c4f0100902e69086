// Delete all data. Its mark is set first and cleared last, so that a launch can finish the job.
import { removeWhere } from './sweeper';
import type { DeviceStorage } from './types';

export async function eraseDiary(
  device: DeviceStorage,
  eraseOtherTraces: () => Promise<void>,
): Promise<void> {
  device.setMark('erasing', true);
  for (const store of [device.secondCopy, device.store]) {
    if (store) await removeWhere(store, () => true);
  }
  await eraseOtherTraces();
  device.setMark('in-use', false);
  device.setMark('erasing', false);
}
