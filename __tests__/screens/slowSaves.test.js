import { disk } from '../support/asyncStorage';
import { stored } from '../support/running';
import { holdDisk, sees, seesNo, start, tap } from '../support/screens';

test('the meter moves before the write ends, and "Logged" waits for it', async () => {
  await start(10);
  const release = holdDisk();
  await tap('Phone call');
  sees('8 of 10 remaining');
  seesNo('Logged Phone call');

  await release();
  sees('8 of 10 remaining');
  sees('Logged Phone call');
  expect((await stored()).activityEntries).toHaveLength(1);
});

test('a write that fails puts the meter back, and says so', async () => {
  await start(10);
  const release = holdDisk();
  disk.failWrite('refuse');
  await tap('Phone call');
  sees('8 of 10 remaining');

  await release();
  sees('10 of 10 remaining');
  sees("Couldn't save — try again");
  seesNo('Logged Phone call');
  expect((await stored()).activityEntries).toEqual([]);
});

test('a tap during a slow write is warned about the true remainder', async () => {
  await start(2);
  const release = holdDisk();
  await tap('Phone call');
  await tap('Eat a meal');
  sees('0 of 2 remaining');

  await release();
  sees('This would take you to −1 spoons. Log anyway?');
  await tap('Cancel');
  sees('0 of 2 remaining');
});

test('a tap that follows a failed write is not warned about spoons that were never spent', async () => {
  await start(2);
  const release = holdDisk();
  disk.failWrite('refuse');
  await tap('Phone call');
  await tap('Eat a meal');

  await release();
  seesNo(/Log anyway/);
  sees('1 of 2 remaining');
});
