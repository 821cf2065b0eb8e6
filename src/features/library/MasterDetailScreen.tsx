import { type ReactElement, useCallback } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { QueryScreen } from '@/components/feedback/QueryView';
import { fitSpanScale, SpanBar, YearAxis } from '@/components/graphics/SpanBar';
import { Card, CardSection } from '@/components/layout/Card';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column, Row } from '@/components/layout/Stack';
import { SpeciesName } from '@/components/records/SpeciesName';
import { StatisticRow } from '@/components/records/StatisticRow';
import { commonStrings } from '@/core/i18n/common';
import { formatInteger } from '@/core/i18n/format';
import { masterStrings as strings } from '@/core/i18n/library';
import type { Database } from '@/db/database';
import { findMaster } from '@/db/master-repository';
import type { Master } from '@/domain/masters/master';
import { getCommonName } from '@/domain/masters/species';
import { formatYearSpan } from '@/domain/years';
import { useQuery } from '@/stores/useQuery';

import { CitationCard } from './CitationCard';
import { FavoriteButton } from './FavoriteButton';
import { OwnMasterActions } from './OwnMasterActions';
import { OwnMasterBadge } from './OwnMasterBadge';
import { SampleDepthChart } from './SampleDepthChart';
import { TrendChart } from './TrendChart';

/** The span bar always shows these years, so that the lengths of masters can be compared. */
const REFERENCE_SPAN = { firstYear: 500, lastYear: 2000 };

function MasterHeading({ master }: { master: Master }): ReactElement {
  const commonName = getCommonName(master.species);
  return (
    <Column gap="xs">
      <AppText variant="title" role="heading">
        {master.name}
      </AppText>
      <Row wrap>
        <AppText color="foregroundMuted" style={{ flexShrink: 1 }}>
          {commonName && `${commonName} · `}
          <SpeciesName species={master.scientificName ?? master.species} />
          {` · ${commonStrings.regions[master.region]}`}
        </AppText>
        {master.origin === 'own' && <OwnMasterBadge />}
      </Row>
    </Column>
  );
}

function SpanCard({ master }: { master: Master }): ReactElement {
  const scale = fitSpanScale([master, REFERENCE_SPAN]);
  const statistics = [
    { label: strings.span, value: formatYearSpan(master.firstYear, master.lastYear) },
    { label: strings.length, value: strings.yearCount(master.indices.length) },
    { label: strings.treeCount, value: formatInteger(master.treeCount) },
  ];
  return (
    <Card>
      <CardSection>
        <StatisticRow statistics={statistics} />
        <Column>
          <SpanBar master={master} scale={scale} />
          <YearAxis scale={scale} />
        </Column>
      </CardSection>
    </Card>
  );
}

function MasterDetail({ master }: { master: Master }): ReactElement {
  const { firstYear, sampleDepth } = master;
  return (
    <ScreenContainer
      header={<ScreenHeader title={strings.title} trailing={<FavoriteButton master={master} />} />}
    >
      <ScrollContent>
        <MasterHeading master={master} />
        {master.retired && (
          <Banner tone="warning" title={commonStrings.masterRetired} message={strings.retired} />
        )}
        <SpanCard master={master} />
        <Card>
          <CardSection>
            <TrendChart master={master} />
            {sampleDepth && <SampleDepthChart firstYear={firstYear} sampleDepth={sampleDepth} />}
          </CardSection>
        </Card>
        <CitationCard master={master} />
        {master.origin === 'own' && <OwnMasterActions master={master} />}
      </ScrollContent>
    </ScreenContainer>
  );
}

export function MasterDetailScreen({ id }: { id: string }): ReactElement {
  const query = useQuery(useCallback((database: Database) => findMaster(database, id), [id]));
  return (
    <QueryScreen query={query} title={strings.title}>
      {(master) => <MasterDetail master={master} />}
    </QueryScreen>
  );
}
