import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';

import { createGroupPredictor } from '../../scripts/evaluation/predict-group';

test('predicts the samples of a group case in their given order', () => {
  const master = buildMaster();
  const predictGroup = createGroupPredictor([master], {
    usesLocation: true,
    masterCount: null,
    currentYear: 2026,
  });
  const widthLists = [
    buildMatchingWidths(master, 1440, 1520, 2),
    buildWidths(80),
    buildMatchingWidths(master, 1430, 1510, 3),
  ];

  const prediction = predictGroup({
    id: 4,
    region: 'EU',
    species: 'Quercus robur',
    lat: null,
    lon: null,
    excludedSiteCode: null,
    samples: widthLists.map((widthsUm) => ({ widthsUm })),
  });

  expect(prediction).toEqual({
    id: 4,
    samples: [
      { endYear: 1520, confidence: 'high' },
      { endYear: null, confidence: 'none' },
      { endYear: 1510, confidence: 'high' },
    ],
  });
});
