import { computeDatedSpan, formatYear, formatYearSpan } from '@/domain/years';

test('140 rings that end in 1589 start in 1450', () => {
  expect(computeDatedSpan(1589, 140)).toEqual({ startYear: 1450, endYear: 1589 });
});

test.each([
  [1, '1'],
  [0, '1 BC'],
  [-43, '44 BC'],
])('astronomical year %d is shown as %s', (year, expected) => {
  expect(formatYear(year)).toBe(expected);
});

test.each([
  [1450, 1589, '1450–1589'],
  [-99, 0, '100–1 BC'],
  [-9, 20, '10 BC–AD 20'],
])('the span from %d to %d is shown as %s', (startYear, endYear, expected) => {
  expect(formatYearSpan(startYear, endYear)).toBe(expected);
});
