import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FilterChip } from '@/components/controls/Chips';
import { SearchField } from '@/components/controls/SearchField';
import { Column, Row } from '@/components/layout/Stack';
import { archiveStrings as strings } from '@/core/i18n/archive';
import { commonStrings } from '@/core/i18n/common';
import { SPACING } from '@/core/theme/dimensions';
import { type ArchiveFilters, listArchiveFilterValues } from '@/db/archive-repository';
import { getCommonName } from '@/domain/masters/species';
import { SAMPLE_STATUSES } from '@/domain/samples/sample';
import { useQuery } from '@/stores/useQuery';

const STATUS_OPTIONS = SAMPLE_STATUSES.map((value) => ({
  value,
  label: commonStrings.statuses[value],
}));

type ArchiveFilterBarProps = {
  filters: ArchiveFilters;
  onChange: (filters: ArchiveFilters) => void;
  matchCount: number;
  totalCount: number;
};

export function ArchiveFilterBar({
  filters,
  onChange,
  matchCount,
  totalCount,
}: ArchiveFilterBarProps): ReactElement {
  const query = useQuery(listArchiveFilterValues);
  const { species, sites } = query.status === 'loaded' ? query.data : { species: [], sites: [] };

  return (
    <Column gap="xs" style={styles.bar}>
      <SearchField
        label={strings.search}
        value={filters.sampleIdPrefix}
        onChangeText={(sampleIdPrefix) => onChange({ ...filters, sampleIdPrefix })}
      />
      <Row wrap style={styles.chips}>
        <FilterChip
          label={strings.species}
          options={species.map(({ key, name }) => ({
            value: key,
            label: getCommonName(key) ?? name,
          }))}
          value={filters.speciesKey}
          onChange={(speciesKey) => onChange({ ...filters, speciesKey })}
        />
        <FilterChip
          label={strings.site}
          options={sites.map(({ key, name }) => ({ value: key, label: name }))}
          value={filters.siteKey}
          onChange={(siteKey) => onChange({ ...filters, siteKey })}
        />
        <FilterChip
          label={strings.status}
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
        {filters.activeProjectsOnly && (
          <FilterChip
            label={strings.activeProjects}
            options={[]}
            value={strings.activeProjects}
            onChange={() => onChange({ ...filters, activeProjectsOnly: false })}
          />
        )}
        {matchCount < totalCount && (
          <AppText variant="detail" color="foregroundMuted" aria-live="polite" style={styles.count}>
            {strings.matchCount(matchCount, totalCount)}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg },
  chips: { rowGap: 0 },
  count: { marginLeft: 'auto' },
});
