import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { acceptDate } from '@/db/analysis-repository';
import { loadProjectExport, loadSampleExport } from '@/db/export-repository';
import { updateSampleRings } from '@/db/sample-repository';
import { findSample } from '@/db/sample-rows';
import { masters } from '@/db/schema/masters';
import type { ExportContent } from '@/domain/export/export-record';
import { convertToMicrometres } from '@/domain/formats/widths';
import { runToCompletion } from '@/domain/incremental';
import { createExportFile, type ExportFormat, prepareExport } from '@/features/export/export-files';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';
import { seedDatedSample, seedProject, seedRun, seedSample } from '@test/support/seed';
import { parseBytes } from '@test/support/series-files';

const ROMAN_MASTER = buildMaster({ id: 'roman', firstYear: -400, lastYear: 300 });

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

function exportContent(content: ExportContent | null, format: ExportFormat) {
  return runToCompletion(createExportFile(runToCompletion(prepareExport(content!)), format));
}

async function exportSample(id: string, format: ExportFormat) {
  return exportContent(await loadSampleExport(database, id), format);
}

function parseRows({ bytes }: { bytes: Uint8Array }) {
  return parse<Record<string, string>>(strFromU8(bytes), { header: true, skipEmptyLines: true })
    .data;
}

async function readStatistics(id: string) {
  return parseRows(await exportSample(id, 'statistics'));
}

describe.each(['tucson', 'heidelberg', 'wideCsv'] as const)('%s', (format) => {
  test.each([
    [1450, 1589, buildMaster()],
    [-59, 60, ROMAN_MASTER],
    [-300, -181, ROMAN_MASTER],
  ])('a sample dated %i to %i imports back unchanged', async (startYear, endYear, master) => {
    const widthsUm = buildMatchingWidths(master, startYear, endYear);
    const { id } = await seedDatedSample(database, { widthsUm }, [master]);

    const file = await exportSample(id, format);

    const [series] = parseBytes(file.bytes, file.name).series;
    expect(series).toMatchObject({ id: 'S-01', firstYear: startYear });
    expect(convertToMicrometres(series!.values, series!.unit!)).toEqual(widthsUm);
  });

  test('an undated sample is numbered from 1 and marked as relative', async () => {
    const { id } = await seedSample(database);

    const file = await exportSample(id, format);

    expect(file.name).toMatch(/^S-01\.relative\./);
    expect(parseBytes(file.bytes, file.name).series[0]?.firstYear).toBe(1);
  });
});

test('the ZIP holds the statistics and the Tucson file', async () => {
  const { id } = await seedDatedSample(database);

  const entries = unzipSync((await exportSample(id, 'archive')).bytes);

  expect(entries).toEqual({
    'S-01.statistics.csv': (await exportSample(id, 'statistics')).bytes,
    'S-01.rwl': (await exportSample(id, 'tucson')).bytes,
  });
});

describe('statistics', () => {
  test('lead with the date estimate', async () => {
    const { id } = await seedDatedSample(database);

    const [row] = await readStatistics(id);

    expect(Object.entries(row!).slice(0, 3)).toEqual([
      ['sample_id', 'S-01'],
      ['date_estimate', 'Reliable date'],
      ['estimated_end_year', '1589'],
    ]);
  });

  test('the first row gives the accepted date with its evidence', async () => {
    const { id } = await seedDatedSample(database, { barkEdge: true });

    expect((await readStatistics(id))[0]).toMatchObject({
      row_type: 'accepted',
      accepted_span: '1450–1589',
      user_judgement: 'no',
      felling_date: 'Felled 1589',
      method: 'Single sample; t after Baillie & Pilcher (1973)',
      end_year: '1589',
      overlap_years: '140',
      pair_count: '136',
      flag: 'strong',
      master_name: 'Upper Danube oak',
      master_version: '1',
      master_citation: 'Synthetic test chronology',
      series_years: 'calendar',
      year_convention: 'astronomical: 0 = 1 BC, -1 = 2 BC',
    });
  });

  test('list each candidate once', async () => {
    const { id } = await seedDatedSample(database);

    const endYears = (await readStatistics(id)).map((row) => row.end_year);

    expect([endYears.length, new Set(endYears).size]).toEqual([10, 10]);
  });

  test('record a year that was the user’s judgement', async () => {
    const { id, analysisId } = await seedDatedSample(database);
    await database.runTransaction((transaction) => acceptDate(transaction, analysisId, 1700));

    expect((await readStatistics(id))[0]).toMatchObject({
      estimated_end_year: '1589',
      accepted_end_year: '1700',
      end_year: '1700',
      user_judgement: 'yes',
    });
  });

  test('come from the accepted run, not a later one', async () => {
    const { id } = await seedDatedSample(database);
    await seedRun(database, (await findSample(database, id))!, [
      buildMaster({ id: 'later', seed: 5 }),
    ]);

    const masterIds = (await readStatistics(id)).map((row) => row.master_id);

    expect(new Set(masterIds)).toEqual(new Set(['eu-oak-upper-danube']));
  });

  test('leave out a run that a width edit made outdated', async () => {
    const { id } = await seedDatedSample(database);
    await updateSampleRings(database, id, {
      widthsUm: buildWidths(50),
      barkEdge: false,
      sapwoodRingCount: null,
    });

    expect(await readStatistics(id)).toMatchObject([
      { date_estimate: 'Not cross-dated', end_year: '', series_years: 'relative, numbered from 1' },
    ]);
  });

  test('leave out an estimate whose supporting master has changed', async () => {
    const sample = await seedSample(database);
    await seedRun(database, sample);
    await database.orm.update(masters).set({ version: 2 });

    expect(await readStatistics(sample.id)).toMatchObject([{ date_estimate: 'Not cross-dated' }]);
  });

  test('give no year in the first row when there is no reliable date', async () => {
    const sample = await seedSample(database, { widthsUm: buildWidths(80) });
    await seedRun(database, sample);

    expect((await readStatistics(sample.id))[0]).toMatchObject({
      date_estimate: 'No reliable date',
      row_type: 'undated',
      end_year: '',
    });
  });

  test.each(['=1+1', '+A1', '-A1', '@SUM(A1)'])(
    'keep the sample ID %s as text',
    async (sampleId) => {
      const { id } = await seedSample(database, { sampleId });

      expect((await readStatistics(id))[0]?.sample_id).toBe(`'${sampleId}`);
    },
  );

  test('keep a negative year a number', async () => {
    const widthsUm = buildMatchingWidths(ROMAN_MASTER, -300, -181);
    const { id } = await seedDatedSample(database, { widthsUm }, [ROMAN_MASTER]);

    expect((await readStatistics(id))[0]).toMatchObject({
      accepted_end_year: '-181',
      accepted_span: '301–182 BC',
    });
  });
});

describe('project', () => {
  async function seedMixedProject() {
    const { id: projectId } = await seedProject(database, { name: '../Gdańsk: roof' });
    await seedDatedSample(database, { projectId, sampleId: 'Tie beam north' });
    await seedRun(database, await seedSample(database, { projectId, sampleId: 'Tie beam south' }));
    return loadProjectExport(database, projectId);
  }

  test('statistics have one row a sample and map the shortened IDs', async () => {
    const rows = parseRows(exportContent(await seedMixedProject(), 'statistics'));

    expect(rows).toMatchObject([
      { sample_id: 'Tie beam north', tucson_id: 'Tie_beam', row_type: 'accepted' },
      { sample_id: 'Tie beam south', tucson_id: 'Tie_be_2', row_type: 'estimate' },
    ]);
  });

  test('the Tucson file holds every sample under a safe name', async () => {
    const file = exportContent(await seedMixedProject(), 'tucson');

    expect(file.name).toBe('Gdańsk-roof.partly-relative.rwl');
    expect(parseBytes(file.bytes).series).toMatchObject([{ firstYear: 1450 }, { firstYear: 1 }]);
  });
});
