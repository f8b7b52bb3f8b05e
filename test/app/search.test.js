import { createSearchIndex, searchIndex } from '../../src/utils/search';

const ROWS = [{ name: 'Ventilator ICU' }, { name: 'Défibrillateur ICU' }, { name: 'Pump Ward 3' }];
const getSearchFields = ({ name }) => [name];

test.each([
  ['', ['Défibrillateur ICU', 'Pump Ward 3', 'Ventilator ICU']],
  ['DEFIB', ['Défibrillateur ICU']],
  ['icu', ['Défibrillateur ICU', 'Ventilator ICU']],
  [' icu  vent ', ['Ventilator ICU']],
  ['icu pump', []],
])('searching for "%s" finds %j', (search, expectedNames) => {
  expect(searchIndex(createSearchIndex(ROWS, getSearchFields), search).map(({ name }) => name)).toEqual(expectedNames);
});
