import { disk } from '../support/asyncStorage';
import { stored } from '../support/running';
import { sees, start, tap } from '../support/screens';

test('a check-in step that could not be saved says so, and stays to be tried again', async () => {
  await start();
  await tap('Check in');
  disk.failWrite('refuse');
  await tap('7');
  sees(/Couldn.t save/);
  sees('1 of 8');
  await tap('7');
  sees('2 of 8');
  expect((await stored()).symptomEntries).toMatchObject([{ value: 7 }]);
});
