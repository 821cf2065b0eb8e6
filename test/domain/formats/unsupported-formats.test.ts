import { getValues, parseLines } from '@test/support/series-files';

const WIDTHS = Array.from({ length: 250 }, (_, index) => String(100 + ((index * 37) % 90)));

test.each([
  ['Belfast', ['Barn', 'B12', '250', ...WIDTHS, 'COMMENT - AB']],
  ['Belfast', ['Barn', '1', '250', ...WIDTHS, '"[[ARCHIVE]]"', '1500', '"[[ END OF TEXT ]]"']],
  ['Besançon', ['. barn12', '  LON 3', 'VALeurs NAT', '  120  95  140 ;']],
  ['Corina', ['Barn', ';ID 12;NAME Barn', ';DATA', ' 1001   120    95   140  9990']],
  ['DendroDB', ['Data downloaded from DendroDB.', 'Tree Core Year Total width', '1 1 1900 940']],
  ['KINSYS', ['01-02-20 10:00:00', '# 0 Barn', ...WIDTHS, '*** DATA END ***']],
  ['Nottingham', ['BARN12    20', ` ${WIDTHS.slice(0, 20).join(' ')}`, 'BARN13    1', ' 120']],
  ['Oxford', ["'BARN12  <1500-1502> Barn'", '3,1500', '120  95 140']],
  ['PAST', ['<?xml version="1.0"?>', '<PAST_4_PROJECT_FILE>', '</PAST_4_PROJECT_FILE>']],
  ['TRIMS', ['ab', '01/02/95', ' 150 ', ...WIDTHS, ' 999 ']],
  ['Tucson compact', ['       3=N    1500=I BARN12     -2(26F3.0)~', '120 95140']],
  ['VFormat', ['BARN0120.!OJmm     3Qusp  1502', '     120      95     140']],
  [
    'WSL Birmensdorf',
    ['BARN    M   1900   1  32', 'BARN    M   1901   1  35', 'BARN    M   9999-999-999-999-999'],
  ],
])('names the format %s and reads no widths', (formatName, lines) => {
  expect(parseLines(lines)).toMatchObject({
    series: [],
    errors: [{ code: 'unsupportedFormat', formatName }],
  });
});

test('reads a column below a name and a date', () => {
  expect(getValues(parseLines(['Barn', '01/02/95', '120', '95', '140']))).toEqual([[120, 95, 140]]);
});
