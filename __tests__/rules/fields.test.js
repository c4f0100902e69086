import { checked, filledText, tooLong, whole } from '../../src/domain/records/fields';
import { searchActivities } from '../../src/domain/records/libraries';
import { refusalOf } from '../support/diaries';

test('a name of only spaces is refused as empty', () => {
  expect(refusalOf(() => checked(filledText(60, 'Enter a name.'), '  '))).toEqual({
    '': 'Enter a name.',
  });
});

test('a number written as text is refused', () => {
  expect(refusalOf(() => checked(whole(0, 10), '5'))).toEqual({
    '': 'Use a whole number from 0 to 10.',
  });
});

test('a limit is written with its thousands apart', () => {
  expect(tooLong(10_000)).toBe('Keep this to 10,000 characters or fewer.');
});

test('a search needs every one of its words', () => {
  const types = ['Wash hair', 'Wash dishes'].map((name) => ({ name, category: 'Home' }));
  expect(searchActivities(types, 'hair  wash').map(({ name }) => name)).toEqual(['Wash hair']);
});
