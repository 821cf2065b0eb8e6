import type { Coordinates } from '../region';

/** A log-normal distribution of the count of sapwood rings in European oak. */
export type SapwoodModel = {
  id: string;
  /** Author and year. */
  name: string;
  /** Where the trees of the data set grew. */
  area: string;
  observationCount: number;
  /** Mean and standard deviation of ln(sapwood ring count). */
  meanLog: number;
  sdLog: number;
  citation: string;
  /** Points that outline the area, for the suggestion. Empty for a model never suggested. */
  areaPoints: Coordinates[];
};

const MILES_CITATION = 'Miles (1997), Vernacular Architecture 28, 40–56.';
const SOHAR_CITATION = 'Sohar, Vitas & Läänelaid (2012), Dendrochronologia 30, 49–56.';

/** The parameters are the fits of the R package fellingdater 1.3.0 to the published counts. */
export const SAPWOOD_MODELS: readonly SapwoodModel[] = [
  {
    id: 'hollstein-1980',
    name: 'Hollstein 1980',
    area: 'South and central Germany',
    observationCount: 490,
    meanLog: 2.813579,
    sdLog: 0.416207,
    citation: 'Hollstein (1980), Mitteleuropäische Eichenchronologie.',
    areaPoints: [
      { lat: 49.5, lon: 8 },
      { lat: 48.5, lon: 11.5 },
      { lat: 51, lon: 10 },
      { lat: 47, lon: 8 },
    ],
  },
  {
    id: 'wazny-1990',
    name: 'Ważny 1990',
    area: 'Poland',
    observationCount: 206,
    meanLog: 2.752901,
    sdLog: 0.293951,
    citation: 'Ważny (1990), dissertation, Hamburg.',
    areaPoints: [
      { lat: 53.5, lon: 17 },
      { lat: 51, lon: 19.5 },
      { lat: 52.5, lon: 21.5 },
    ],
  },
  {
    id: 'brathen-1982',
    name: 'Bräthen 1982',
    area: 'Western Sweden',
    observationCount: 69,
    meanLog: 2.72286,
    sdLog: 0.278104,
    citation: 'Bräthen (1982), PACT 7(1), 27–35.',
    areaPoints: [{ lat: 58, lon: 12.5 }],
  },
  {
    id: 'pilcher-1987',
    name: 'Pilcher 1987',
    area: 'Northern France',
    observationCount: 116,
    meanLog: 3.252389,
    sdLog: 0.257477,
    citation: 'Pilcher (1987), BAR International Series 333, 127–139.',
    areaPoints: [
      { lat: 48.8, lon: 2.3 },
      { lat: 48, lon: -1 },
    ],
  },
  {
    id: 'miles-1997-north',
    name: 'Miles 1997',
    area: 'English Midlands and north',
    observationCount: 295,
    meanLog: 3.118464,
    sdLog: 0.3406,
    citation: MILES_CITATION,
    areaPoints: [
      { lat: 52.7, lon: -1.3 },
      { lat: 54.3, lon: -2 },
    ],
  },
  {
    id: 'miles-1997-south',
    name: 'Miles 1997',
    area: 'Southern England',
    observationCount: 406,
    meanLog: 2.94995,
    sdLog: 0.366784,
    citation: MILES_CITATION,
    areaPoints: [
      { lat: 51.3, lon: -1.2 },
      { lat: 51.5, lon: 0.6 },
      { lat: 50.8, lon: -3.5 },
    ],
  },
  {
    id: 'miles-1997-wales',
    name: 'Miles 1997',
    area: 'Wales and border counties',
    observationCount: 219,
    meanLog: 2.983655,
    sdLog: 0.351548,
    citation: MILES_CITATION,
    areaPoints: [{ lat: 52.4, lon: -3.4 }],
  },
  {
    id: 'sohar-2012-baltic-color',
    name: 'Sohar et al. 2012',
    area: 'East Estonia, Latvia and Lithuania, by colour',
    observationCount: 562,
    meanLog: 2.426831,
    sdLog: 0.259874,
    citation: SOHAR_CITATION,
    areaPoints: [
      { lat: 55.3, lon: 24 },
      { lat: 57, lon: 25 },
      { lat: 58.4, lon: 26.7 },
    ],
  },
  {
    id: 'sohar-2012-baltic-tyloses',
    name: 'Sohar et al. 2012',
    area: 'East Estonia, Latvia and Lithuania, by tyloses',
    observationCount: 533,
    meanLog: 2.354365,
    sdLog: 0.423702,
    citation: SOHAR_CITATION,
    areaPoints: [],
  },
  {
    id: 'sohar-2012-finland-color',
    name: 'Sohar et al. 2012',
    area: 'South Finland and west Estonia, by colour',
    observationCount: 98,
    meanLog: 2.458553,
    sdLog: 0.379186,
    citation: SOHAR_CITATION,
    areaPoints: [
      { lat: 60.3, lon: 23.5 },
      { lat: 58.7, lon: 23.3 },
    ],
  },
  {
    id: 'sohar-2012-finland-tyloses',
    name: 'Sohar et al. 2012',
    area: 'South Finland and west Estonia, by tyloses',
    observationCount: 97,
    meanLog: 2.48289,
    sdLog: 0.488804,
    citation: SOHAR_CITATION,
    areaPoints: [],
  },
  {
    id: 'weitz-2025',
    name: 'Weitz et al. 2025',
    area: 'Brussels',
    observationCount: 443,
    meanLog: 2.681124,
    sdLog: 0.345573,
    citation: 'Weitz, Haneca & Hoffsummer, International Journal of Wood Culture, in press.',
    areaPoints: [{ lat: 50.85, lon: 4.35 }],
  },
];
