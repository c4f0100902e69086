import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';

import { LongList } from '../../src/components/diary/LongList';
import { Themed } from '../../src/components/ui/Themed';
import { PALETTES } from '../../src/theme/palettes';

const listOf = (length, showEarlier) => (
  <Themed palette={PALETTES.dusk}>
    <LongList
      items={Array.from({ length }, (_, index) => ({ id: `${index}` }))}
      keyOf={({ id }) => id}
      renderRow={({ id }) => <Text>{id}</Text>}
      sources={[]}
      empty=""
      showEarlier={showEarlier}
    />
  </Themed>
);

test('a list at its end goes on past a month that adds no rows, and stops once rows come', () => {
  const [first, second, third] = [jest.fn(), jest.fn(), jest.fn()];
  render(listOf(20, first));
  expect(first).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  screen.rerender(listOf(20, second));
  screen.rerender(listOf(25, third));
  expect([first, second, third].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 0]);
});
