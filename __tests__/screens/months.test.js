import { act, renderHook } from '@testing-library/react-native';

import { factsOf } from '../../src/domain/records/collections';
import { put } from '../../src/domain/records/edits';
import { COLLECTIONS } from '../../src/domain/records/records';
import { useBalance } from '../../src/hooks/useBalance';
import { useMonths } from '../../src/hooks/useMonths';
import { useNewestMonths } from '../../src/hooks/useNewestMonths';
import { setBudget } from '../../src/store/budgets';
import { load, save } from '../../src/store/diaryStore';
import { SMALL_COLLECTIONS } from '../../src/store/useDiary';
import { install, kill, launch, settle } from '../support/running';

const BUDGETS = ['dayBudgets'];
const TODAY = { from: '2027-01-06', to: '2027-01-06' };

beforeEach(async () => {
  await install('2027-01-06 14:00', 12);
  await save(
    put('dayBudgets', { date: '2026-03-10', budget: 5 }),
    put('dayBudgets', { date: '2027-01-02', budget: 7 }),
  );
  await launch();
});
afterEach(kill);

test('screens can select exactly the collections that are stored whole', () => {
  const storedWhole = COLLECTIONS.filter((name) => factsOf(name).storedAs === 'whole');
  expect([...SMALL_COLLECTIONS].sort()).toEqual(storedWhole.sort());
});

test('today comes at once, and an old day is unknown until its month has loaded', async () => {
  const { result, rerender } = renderHook(useBalance, { initialProps: '2027-01-06' });
  expect(result.current.budget).toBe(12);
  rerender('2026-03-10');
  expect(result.current).toBeNull();
  await act(settle);
  expect(result.current.budget).toBe(5);
});

test('a save redraws, and the loading of another month does not', async () => {
  const draw = jest.fn(() => useMonths(BUDGETS, TODAY, (diary) => diary.dayBudgets));
  const { result } = renderHook(draw);
  await act(() => load([{ collection: 'dayBudgets', shard: '2026-03' }]));
  expect(draw).toHaveBeenCalledTimes(1);
  await act(() => setBudget('2027-01-06', 3));
  expect(result.current).toContainEqual({ date: '2027-01-06', budget: 3 });
});

test('a history keeps its rows while an earlier month loads', async () => {
  const { result } = renderHook(() => useNewestMonths(BUDGETS));
  const budgets = () => result.current.records.map(({ budget }) => budget).sort();
  act(() => result.current.showEarlier());
  expect(result.current.loading).toBe(true);
  expect(budgets()).toEqual([7]);
  await act(settle);
  expect(budgets()).toEqual([5, 7]);
  expect(result.current.showEarlier).toBeUndefined();
});
