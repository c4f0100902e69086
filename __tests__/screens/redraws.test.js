// A view gets new props only when it is drawn again, so the same props mean that it was left alone.
import { screen } from '@testing-library/react-native';

import { SAMPLE_TEXT } from '../support/diaries';
import { field, go, holdDisk, sees, startFrom, tap, type } from '../support/screens';

function watch(find) {
  const { props } = find();
  return { wasRedrawn: () => find().props !== props };
}

beforeEach(() => startFrom(SAMPLE_TEXT));

test('typing redraws its own field, and no other control', async () => {
  await go('Reports');
  const name = watch(() => field('Name'));
  const others = [
    watch(() => field('Start date')),
    ...['Reports', 'For family', 'Last 30 days', 'First page only', 'Create PDF'].map((text) =>
      watch(() => screen.getByText(text)),
    ),
  ];
  await type('Name', 'A');
  expect(name.wasRedrawn()).toBe(true);
  expect(others.map((other) => other.wasRedrawn())).not.toContain(true);
});

test('a form that is saving does not redraw its fields', async () => {
  await go('Crashes');
  await tap('Log a crash');
  await tap('2', 'radio');
  await type('Suspected trigger', 'Dentist');
  const trigger = watch(() => field('Suspected trigger'));

  const release = holdDisk();
  await tap('Save');
  const wasRedrawn = trigger.wasRedrawn();
  await release();
  expect(wasRedrawn).toBe(false);
  sees('Severity 2 of 5 · Dentist');
});

test('a change to one night redraws its row and no other', async () => {
  await go('Sleep');
  const [changed, other] = [0, 1].map((row) => watch(() => screen.getAllByText(/Refreshed/)[row]));
  await tap(/Refreshed/);
  await tap('10', 'radio');
  await tap('Save');
  sees(/Refreshed 10 of 10/);
  expect([changed.wasRedrawn(), other.wasRedrawn()]).toEqual([true, false]);
});

test('a change to one medication redraws its row and no other', async () => {
  await go('Medications');
  const changed = watch(() => screen.getAllByText(/^Vitamin D/).at(-1));
  const other = watch(() => screen.getAllByText(/^Ivabradine/).at(-1));
  await tap('Vitamin D');
  await type('Name', 'Vitamin D3');
  await tap('Save');
  sees(/^Vitamin D3/);
  expect([changed.wasRedrawn(), other.wasRedrawn()]).toEqual([true, false]);
});
