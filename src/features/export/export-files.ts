import { exportStrings } from '@/core/i18n/export';
import { encodeUtf8 } from '@/domain/bytes';
import { type ExportContent, toExportSeries } from '@/domain/export/export-record';
import { toSafeFileName } from '@/domain/export/file-name';
import { createZipArchive } from '@/domain/export/zip-archive';
import { writeHeidelberg } from '@/domain/formats/writers/heidelberg';
import { type TucsonWriteResult, writeTucson } from '@/domain/formats/writers/tucson';
import { writeWideCsv } from '@/domain/formats/writers/wide-csv';
import type { Incremental } from '@/domain/incremental';
import type { SharedFile } from '@/services/file-sharer';

import { writeStatisticsCsv } from './statistics-csv';

const tags = exportStrings.fileTags;

export type ExportFormat = 'archive' | 'statistics' | 'tucson' | 'heidelberg' | 'wideCsv';

/** The Tucson file is written in advance, because its notes and refusals show before sharing. */
export type PreparedExport = ExportContent & {
  name: string;
  undatedCount: number;
  tucson: TucsonWriteResult;
};

export function* prepareExport(content: ExportContent): Incremental<PreparedExport> {
  const { scope, project, records } = content;
  return {
    ...content,
    name: scope === 'sample' ? records[0]!.sample.sampleId : project.name,
    undatedCount: records.filter(({ sample }) => sample.datedEndYear === null).length,
    tucson: yield* writeTucson(records.map(toExportSeries)),
  };
}

/** Tucson has no field that marks relative years, so the file name carries the mark. */
function getSeriesFileName(
  { name, undatedCount, records }: PreparedExport,
  extension: string,
): string {
  if (undatedCount === 0) return toSafeFileName(name, extension);
  const tag = undatedCount === records.length ? tags.relative : tags.partlyRelative;
  return toSafeFileName(name, `${tag}.${extension}`);
}

/** With "text/plain", some receiving apps append ".txt" to the name. */
const SERIES_MIME_TYPE = 'application/octet-stream';

function* encodeFile(name: string, mimeType: string, text: string): Incremental<SharedFile> {
  return { name, mimeType, bytes: yield* encodeUtf8(text) };
}

/** The formats "archive" and "tucson" require `prepared.tucson.ok`. */
export function* createExportFile(
  prepared: PreparedExport,
  format: ExportFormat,
): Incremental<SharedFile> {
  const { name, records, tucson } = prepared;
  switch (format) {
    case 'archive': {
      const bytes = yield* createZipArchive([
        yield* createExportFile(prepared, 'statistics'),
        yield* createExportFile(prepared, 'tucson'),
      ]);
      return { name: toSafeFileName(name, 'zip'), mimeType: 'application/zip', bytes };
    }
    case 'statistics': {
      const text = yield* writeStatisticsCsv(prepared, tucson.ok ? tucson.writtenIds : []);
      return yield* encodeFile(toSafeFileName(name, `${tags.statistics}.csv`), 'text/csv', text);
    }
    case 'tucson':
      if (!tucson.ok) throw new RangeError(`writeTucson refused ${tucson.errors.length} series`);
      return yield* encodeFile(getSeriesFileName(prepared, 'rwl'), SERIES_MIME_TYPE, tucson.text);
    case 'heidelberg': {
      const text = yield* writeHeidelberg(records.map(toExportSeries));
      return yield* encodeFile(getSeriesFileName(prepared, 'fh'), SERIES_MIME_TYPE, text);
    }
    case 'wideCsv': {
      const text = yield* writeWideCsv(records.map(toExportSeries));
      return yield* encodeFile(getSeriesFileName(prepared, 'csv'), 'text/csv', text);
    }
  }
}
