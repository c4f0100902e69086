import { isOutdated } from '../../src/domain/reminders/deliveredReminders';
import { HOUR } from '../../src/domain/time/days';

const dose = (name, status) => ({ name, dose: '', status, dueAt: 0 });
const ONE_TAKEN = [dose('A', 'taken'), dose('B', 'pending')];

test.each([
  ['a dose still waits', '', ONE_TAKEN, 1, false],
  ['it names only what waits', 'B', ONE_TAKEN, 1, false],
  ['it names a dose that was taken', 'A, B', ONE_TAKEN, 1, true],
  ['its doses were withdrawn', '', [], 1, true],
  ['its dose was missed today', '', [dose('A', 'missed')], 23, false],
  ['it is a day old', '', [dose('A', 'missed')], 24, true],
])('whether a reminder leaves the screen when %s', (_, names, doses, hours, expected) => {
  expect(isOutdated(names, doses, { namesInReminders: true }, hours * HOUR)).toBe(expected);
});
