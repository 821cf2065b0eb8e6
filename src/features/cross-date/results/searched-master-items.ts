import { crossDateStrings } from '@/core/i18n/cross-date';
import type { RunResults } from '@/db/cross-date-repository';
import { computeMasterDistanceKm, type MasterTable } from '@/domain/analyses/master-table';
import { filterMasters, type SearchableMaster } from '@/domain/masters/master-search';
import { getProjectLocation } from '@/domain/projects/project';
import { formatYearSpan } from '@/domain/years';

export type SearchedMaster = Pick<MasterTable, 'masterId' | 'masterName' | 'status'> & {
  detail: string;
  distanceKm: number | null;
  citation: string | null;
};

/** A string is the title of a section. */
export type SearchedMasterItem = SearchedMaster | string;

const strings = crossDateStrings.masters;

/** The library's citations share a first line, which would fill the few lines that a row shows. */
const INTRODUCTION_LINE = /^.*:\n/;

/** Describes the table at endYear, or at its best position when it has no row for that year. */
function describeTable(table: MasterTable, endYear: number | null): SearchedMaster {
  const { candidates } = table;
  const position = candidates.find((candidate) => candidate.endYear === endYear) ?? candidates[0];
  const detail = position ? strings.position(position) : strings.noOverlap;
  return { ...table, detail, citation: table.masterSourceText.replace(INTRODUCTION_LINE, '') };
}

function buildSection(title: string, masters: SearchedMaster[]): SearchedMasterItem[] {
  return masters.length === 0 ? [] : [title, ...masters];
}

/** The supporting masters, the other stored tables, then the masters without a stored table. */
export function listSearchedMasterItems(
  { run, project, tables }: RunResults,
  masters: readonly SearchableMaster[],
): SearchedMasterItem[] {
  const { endYear, supportingMasterIds } = run.estimate;
  const location = getProjectLocation(project);
  const unstoredIds = new Set(run.searchedMasterIds);
  tables.forEach(({ masterId }) => unstoredIds.delete(masterId));
  const searchedMasters = [
    ...tables.map((table) =>
      describeTable(table, supportingMasterIds.includes(table.masterId) ? endYear : null),
    ),
    ...filterMasters(masters, { ids: unstoredIds }).map((master) => ({
      masterId: master.id,
      masterName: master.name,
      status: 'current' as const,
      detail: formatYearSpan(master.firstYear, master.lastYear),
      distanceKm: computeMasterDistanceKm(master, location),
      citation: null,
    })),
  ];

  const isSupporting = ({ masterId }: SearchedMaster): boolean =>
    supportingMasterIds.includes(masterId);
  const otherMasters = searchedMasters.filter((master) => !isSupporting(master));
  return [
    ...(endYear === null
      ? []
      : buildSection(strings.supporting(endYear), searchedMasters.filter(isSupporting))),
    ...buildSection(
      strings.bestMatches,
      otherMasters.filter(({ masterId }) => !unstoredIds.has(masterId)),
    ),
    ...buildSection(
      strings.others,
      otherMasters.filter(({ masterId }) => unstoredIds.has(masterId)),
    ),
  ];
}
