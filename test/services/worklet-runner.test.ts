import { createContext, runInContext } from 'node:vm';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { createSiteDatingRequest } from '@/domain/site-dating/create-request';
import { createWorkletRunner } from '@/services/analysis-runner/worklet-runner';
import { createInProcessRunner } from '@test/support/fake-services';
import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';

import { unpackWorklet } from '../../scripts/benchmarks/unpack-worklet';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
  createSynchronizable: (value) => ({
    getDirty: () => value,
    setBlocking: (newValue) => (value = newValue),
  }),
  scheduleOnRN: Object.assign(() => {}, {
    __initData: { code: '(function (callback, value) { callback(value); })' },
  }),
}));

// The runtime is an empty V8 context: a worklet gets only its source text and captured values.
(createWorkletRuntime as jest.Mock).mockImplementation(() => createContext());
(runOnRuntimeAsync as jest.Mock).mockImplementation(async (context, worklet, task, ...others) => {
  const isolatedWorklet = unpackWorklet(worklet, (code) => runInContext(code, context));
  return JSON.parse(JSON.stringify(isolatedWorklet(structuredClone(task), ...others)));
});

const master = buildMaster();
const widthsUm = buildMatchingWidths(master, 1450, 1589);

const buildRequest = (overrides = {}) => ({
  widthsUm,
  species: 'Quercus',
  location: { lat: 48, lon: 16 },
  currentYear: 2027,
  ...overrides,
});

const selectMasters = (masters) => ({
  masters,
  loadMasters: jest.fn(async (ids) => masters.filter(({ id }) => ids.includes(id))),
});

const buildOptions = (overrides = {}) => ({
  onProgress: () => {},
  signal: new AbortController().signal,
  ...overrides,
});

const MASTERS = [
  master,
  buildMaster({
    id: 'near',
    chronologyType: 'site',
    lat: 48.2,
    lon: 16.4,
    firstYear: 1300,
    seed: 2,
  }),
];

test.each([
  ['a matching sample', widthsUm],
  ['a sample with a missing ring', widthsUm.toSpliced(70, 1)],
  ['a sample that matches nothing', buildWidths(80)],
])('the isolated engine gives the same result for %s', async (_, sampleWidths) => {
  const crossDate = (runner) =>
    runner.crossDateSample(
      buildRequest({ widthsUm: sampleWidths }),
      selectMasters(MASTERS),
      buildOptions(),
    );

  expect(await crossDate(createWorkletRunner())).toEqual(await crossDate(createInProcessRunner()));
});

test('the isolated engine dates a site', async () => {
  const samples = [1560, 1575, 1589].map((endYear) => ({
    id: `timber-${endYear}`,
    species: 'Quercus',
    widthsUm: buildMatchingWidths(master, endYear - 89, endYear, endYear),
    acceptedDate: null,
  }));
  const request = createSiteDatingRequest({
    project: { region: 'EU', lat: 48, lon: 16 },
    samples,
    masters: MASTERS,
    ownMasters: [],
    excludedSampleIds: [],
    currentYear: 2027,
  });

  const result = await createWorkletRunner().dateSite(
    request,
    selectMasters(MASTERS),
    buildOptions(),
  );

  const { members } = result!.genera[0]!.groups[0]!;
  expect(members.map(({ estimate }) => estimate.endYear)).toEqual([1560, 1575, 1589]);
});

test('reports progress', async () => {
  const onProgress = jest.fn();

  await createWorkletRunner().crossDateSample(
    buildRequest(),
    selectMasters(MASTERS),
    buildOptions({ onProgress }),
  );

  expect(onProgress).toHaveBeenCalledWith(expect.objectContaining({ masterId: master.id }));
});

test('cancelling stops the engine in its runtime', async () => {
  const controller = new AbortController();
  const options = { onProgress: () => controller.abort(), signal: controller.signal };

  await createWorkletRunner().crossDateSample(buildRequest(), selectMasters(MASTERS), options);

  await expect(jest.mocked(runOnRuntimeAsync).mock.results.at(-1)!.value).resolves.toBeNull();
});

test('a second analysis loads no master again', async () => {
  const runner = createWorkletRunner();
  const selection = selectMasters(MASTERS);

  await runner.crossDateSample(buildRequest(), selection, buildOptions());
  await runner.crossDateSample(buildRequest(), selection, buildOptions());

  expect(selection.loadMasters).toHaveBeenCalledTimes(1);
});

test('a new version of a master replaces the resident one', async () => {
  const runner = createWorkletRunner();
  await runner.crossDateSample(buildRequest(), selectMasters([master]), buildOptions());
  const redatedMaster = { ...master, version: 2, firstYear: 1101, lastYear: 1986 };

  const result = await runner.crossDateSample(
    buildRequest(),
    selectMasters([redatedMaster]),
    buildOptions(),
  );

  expect(result!.estimate.endYear).toBe(1590);
});
