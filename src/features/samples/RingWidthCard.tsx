import { router } from 'expo-router';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { WidthChart } from '@/components/graphics/WidthChart';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { sampleStrings as strings } from '@/core/i18n/samples';
import { computeLengthUm, type Sample } from '@/domain/samples/sample';

export function RingWidthCard({ sample }: { sample: Sample }): ReactElement {
  return (
    <Card>
      <CardSection>
        <Row wrap justify="space-between">
          <Column>
            <AppText variant="bodyStrong" role="heading">
              {strings.chart.title}
            </AppText>
            <AppText variant="detail" color="foregroundMuted">
              {strings.chart.mean(computeLengthUm(sample.widthsUm) / sample.ringCount)}
            </AppText>
          </Column>
          <Button
            variant="text"
            icon={PencilRuler}
            label={strings.actions.editRings}
            disabled={sample.status === 'finalized'}
            onPress={() => router.push(`/ring-editor?id=${sample.id}`)}
          />
        </Row>
        <WidthChart widthsUm={sample.widthsUm} startYear={sample.datedStartYear} height={156} />
      </CardSection>
    </Card>
  );
}
