import { inferTreeIds } from '@/domain/chronology/tree-ids';

test.each([
  [
    'core letters',
    ['OAK01A', 'oak01b', 'OAK02NE', 'OAK02A2'],
    ['OAK01', 'OAK01', 'OAK02', 'OAK02'],
  ],
  ['core digits', ['367011', '367012', '367031'], ['36701', '36701', '36703']],
  ['consecutive tree numbers', ['Q3279', 'Q3280', 'Q3285'], ['Q3279', 'Q3280', 'Q3285']],
  ['the first tree numbers', ['S001', 'S002', 'S003'], ['S001', 'S002', 'S003']],
  ['letters that name the trees', ['BARN1A', 'BARN1B'], ['BARN1A', 'BARN1B']],
])('infers the trees of IDs with %s', (_, seriesIds, expectedTreeIds) => {
  expect(inferTreeIds(seriesIds)).toEqual(expectedTreeIds);
});
