import { DARK_HIGH_COLORS, HIGH_COLORS, STANDARD_COLORS } from '@/core/theme/colors';

const BACKGROUNDS = ['background', 'surface', 'surfaceInset', 'surfaceSelected'];
const FILLED_TEXT = [
  'matchStrong',
  'matchWeak',
  'matchAmbiguous',
  'statusDraft',
  'statusAnalyzed',
  'statusDated',
];

const TEXT_PAIRS = [
  ...['foreground', 'foregroundMuted', 'actionFill', 'errorForeground', ...FILLED_TEXT].flatMap(
    (text) => BACKGROUNDS.map((background) => [text, background]),
  ),
  ...[...FILLED_TEXT, 'statusFinalized'].map((text) => [text, `${text}Fill`]),
  ['errorForeground', 'errorFill'],
  ['actionForeground', 'actionFill'],
  ['actionForeground', 'errorForeground'],
];

const GRAPHIC_PAIRS = [
  ...['outline', 'chartSample', 'chartMaster', 'chartSecondary'].map((name) => [name, 'surface']),
  ['chartSample', 'chartAgreement'],
  ['chartMaster', 'chartAgreement'],
  ['latewood', 'earlywood'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function findPairsBelow(minimumRatio, pairs, colors) {
  return pairs.filter((pair) => {
    const luminances = pair.map((name) => computeLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each([
  ['Standard', STANDARD_COLORS, 4.5],
  ['High', HIGH_COLORS, 7],
  ['Dark-high', DARK_HIGH_COLORS, 7],
])('%s', (_, colors, minimumTextRatio) => {
  test(`text has a contrast ratio of at least ${minimumTextRatio}`, () => {
    expect(findPairsBelow(minimumTextRatio, TEXT_PAIRS, colors)).toEqual([]);
  });

  test('curves and control borders have a contrast ratio of at least 3', () => {
    expect(findPairsBelow(3, GRAPHIC_PAIRS, colors)).toEqual([]);
  });
});
