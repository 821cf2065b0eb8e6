import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CrossSection } from '@/components/graphics/CrossSection';
import { Card, CardSection } from '@/components/layout/Card';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { aboutStrings as strings } from '@/core/i18n/settings';
import { SPACING } from '@/core/theme/dimensions';
import { SAPWOOD_MODELS } from '@/domain/felling/sapwood-models';

const SAPWOOD_PARAGRAPHS = [
  strings.sapwood.introduction,
  ...new Set(SAPWOOD_MODELS.map(({ citation }) => citation)),
];

function TextCard({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactElement {
  return (
    <Card>
      <CardSection>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} variant="detail" selectable>
            {paragraph}
          </AppText>
        ))}
      </CardSection>
    </Card>
  );
}

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <ScreenContainer header={<ScreenHeader title={strings.title} />}>
      <ScrollContent>
        <Column gap="xs" align="center" style={{ paddingVertical: SPACING.sm }}>
          <CrossSection size={88} />
          <AppText variant="title">{commonStrings.appName}</AppText>
          <AppText color="foregroundMuted" align="center">
            {strings.tagline}
          </AppText>
          {version && (
            <AppText variant="label" color="foregroundMuted">
              {strings.version(version)}
            </AppText>
          )}
        </Column>
        <TextCard {...strings.privacy} />
        <TextCard {...strings.data} />
        <TextCard title={strings.sapwood.title} paragraphs={SAPWOOD_PARAGRAPHS} />
        <TextCard {...strings.licences} />
      </ScrollContent>
    </ScreenContainer>
  );
}
