import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { StatusBadge } from '@/components/feedback/Badges';
import { Banner } from '@/components/feedback/Banner';
import { CoreStrip } from '@/components/graphics/CoreStrip';
import { Card, CardSection, Divider } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { SpeciesName } from '@/components/records/SpeciesName';
import { StatisticRow } from '@/components/records/StatisticRow';
import { commonStrings } from '@/core/i18n/common';
import { formatInteger } from '@/core/i18n/format';
import { sampleStrings } from '@/core/i18n/samples';
import type { SampleDetail } from '@/db/sample-detail-repository';
import { getCommonName } from '@/domain/masters/species';
import { computeLengthUm } from '@/domain/samples/sample';
import { formatYearSpan } from '@/domain/years';

import { FellingSummary } from './FellingSummary';

const strings = sampleStrings.overview;

/** The header shows one line, which holds about this many characters on a small phone. */
const HEADER_CHARACTER_COUNT = 16;

function renderSpecies(species: string): ReactNode {
  if (species === '') return strings.notRecorded;
  const commonName = getCommonName(species);
  return (
    <>
      {commonName && `${commonName} `}
      <SpeciesName species={species} />
    </>
  );
}

export function SampleOverviewCard({ sample, project, acceptedMatch }: SampleDetail): ReactElement {
  const { datedStartYear, datedEndYear } = sample;
  const isDated = datedStartYear !== null && datedEndYear !== null;
  const stripLabels = [
    strings.pith(sample.pith),
    strings.length(computeLengthUm(sample.widthsUm)),
    strings.outerEnd(sample),
  ];
  const statistics = [
    { label: strings.rings, value: formatInteger(sample.ringCount) },
    { label: strings.species, value: renderSpecies(sample.species) },
    { label: strings.site, value: sample.siteName || strings.notRecorded },
  ];

  return (
    <Card>
      <CardSection>
        {sample.sampleId.length > HEADER_CHARACTER_COUNT && (
          <AppText variant="bodyStrong">{sample.sampleId}</AppText>
        )}
        <Row wrap justify="space-between">
          <AppText variant="display" color={isDated ? 'foreground' : 'foregroundMuted'}>
            {isDated ? formatYearSpan(datedStartYear, datedEndYear) : commonStrings.undated}
          </AppText>
          <StatusBadge status={sample.status} />
        </Row>
        <Column gap="xs">
          <CoreStrip {...sample} size="detail" />
          <Row wrap justify="space-between">
            {stripLabels.map((label) => (
              <AppText key={label} variant="caption" color="foregroundMuted">
                {label}
              </AppText>
            ))}
          </Row>
        </Column>
      </CardSection>
      {acceptedMatch?.isUserJudgement && (
        <Banner isFlush tone="warning" icon={UserCheck} message={strings.userJudgement} />
      )}
      <Divider />
      <CardSection>
        <StatisticRow statistics={statistics} />
      </CardSection>
      {isDated && (
        <>
          <Divider />
          <FellingSummary sample={{ ...sample, datedEndYear }} project={project} />
        </>
      )}
    </Card>
  );
}
