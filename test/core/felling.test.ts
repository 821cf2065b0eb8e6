import { formatFellingDate } from '@/core/i18n/felling';

test.each([
  [{ kind: 'exact', year: 1429 }, 'Felled 1429'],
  [
    { kind: 'range', earliestYear: 1429, latestYear: 1455, probability: 0.957 },
    'Felled 1429–1455 (95.4%)',
  ],
  [
    { kind: 'range', earliestYear: -9, latestYear: 12, probability: 0.957 },
    'Felled 10 BC–AD 12 (95.4%)',
  ],
  [{ kind: 'earliest', earliestYear: 1439 }, 'Felled 1439 or later'],
] as const)('formats %j', (date, expectedText) => {
  expect(formatFellingDate(date)).toBe(expectedText);
});
