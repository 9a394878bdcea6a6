import { splitColumns } from './setting-table';

const COLUMNS = ['1/273.1', '1/409.6', '1/5.90', '97.0%'].map((value) => ({ label: value, values: [value] }));

it.each([
  [32, [4]],
  [31, [2, 2]],
  [5, [1, 1, 1, 1]],
])('splits four columns for rows of %i characters into %j', (maxRowLength, expectedLengths) => {
  const tables = splitColumns(COLUMNS, maxRowLength);
  expect(tables.map(({ length }) => length)).toEqual(expectedLengths);
  expect(tables.flat()).toEqual(COLUMNS);
});
