// Backup and restore without their screens, answering yes to every question.
import { restoreBackup, saveBackup } from '../../src/store/backups';
import { device } from './files';
import { settle } from './running';

const yes = async () => true;

export const backUp = (options) =>
  saveBackup({ destination: 'share', goAheadWithout: yes, ...options });

export async function restoreFrom(content, options, size) {
  device.offer(content, size);
  await restoreBackup({ goAheadWith: yes, ...options });
  await settle();
}
