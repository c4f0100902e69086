import { phone } from '../support/notifications';
import { addMedication, becomes, go, pass, sees, seesNo, start, tap } from '../support/screens';

async function sendTest() {
  await tap('Send a test reminder');
  await pass(6000);
  return phone.rung.length;
}

beforeEach(async () => {
  await start();
  await addMedication('Ivabradine', '15:00');
  await go('Settings');
});

test('the test reminder arrives while reminders are on', async () => {
  expect(await sendTest()).toBe(1);
});

test('with reminders off, no test arrives to suggest that they work', async () => {
  await tap('Medication reminders', 'switch');
  expect(await sendTest()).toBe(0);
  sees(/Medication reminders are off/);
});

test('no test is promised after notifications were switched off from the shade', async () => {
  phone.permission = 'revoked';
  expect(await sendTest()).toBe(0);
  sees(/Notifications are off in your phone/);
});

test('Settings says that notifications are refused, beside the switch that is on', async () => {
  seesNo('Notifications are off');
  phone.permission = 'denied';
  await becomes('active');
  sees('Notifications are off');
});
