import Axe from 'lucide-react-native/icons/axe';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { formatFellingDate, formatSapwoodModel } from '@/core/i18n/felling';
import { sampleStrings } from '@/core/i18n/samples';
import {
  estimateFellingDate,
  type FellingDate,
  type FellingSample,
} from '@/domain/felling/estimate-felling-date';
import { getProjectSapwoodModel } from '@/domain/felling/select-sapwood-model';
import { resolveGenus } from '@/domain/masters/species';
import type { Project } from '@/domain/projects/project';

const strings = sampleStrings.felling;

function describeBasis(date: FellingDate, sample: FellingSample, project: Project): string {
  if (sample.barkEdge) return strings.barkEdge;
  if (project.region !== 'EU' || resolveGenus(sample.species) !== 'Quercus') {
    return strings.notEuropeanOak;
  }
  const model = getProjectSapwoodModel(project);
  if (!model) return strings.noModel;
  const modelName = formatSapwoodModel(model);
  if (sample.sapwoodRingCount === null) return strings.heartwoodOnly(modelName);
  return date.kind === 'range' ? strings.sapwoodModel(modelName) : strings.beyondModel(modelName);
}

type FellingSummaryProps = { sample: FellingSample; project: Project };

export function FellingSummary({ sample, project }: FellingSummaryProps): ReactElement {
  const date = estimateFellingDate(sample, getProjectSapwoodModel(project));
  return (
    <CardSection accessible>
      <Row gap="md">
        <Icon icon={Axe} color="actionFill" />
        <Column grow>
          <AppText variant="heading">{formatFellingDate(date)}</AppText>
          <AppText variant="detail" color="foregroundMuted">
            {describeBasis(date, sample, project)}
          </AppText>
        </Column>
      </Row>
    </CardSection>
  );
}
