import { at } from '../support/diaries';
import { addMedication, becomes, sees, seesNo, start, tap, type } from '../support/screens';

async function returnAt(time) {
  await becomes('background');
  jest.setSystemTime(at(time));
  await becomes('active');
}

test('a dose changed on a clock that was a year ahead shows on returning with the right one', async () => {
  await start(10, '2027-01-05 14:00');
  await addMedication('LDN', '08:00');
  await returnAt('2028-01-06 07:00');
  await tap(/^LDN/);
  await type('Dose', '2.5 mg');
  await tap('Save');
  await returnAt('2027-01-06 09:00');
  sees('LDN 2.5 mg');
  sees('08:00 · LDN due');
  seesNo('LDN');
});
