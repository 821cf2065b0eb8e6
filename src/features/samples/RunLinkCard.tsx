import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';

type RunLinkCardProps = PropsWithChildren<{
  runId: string;
  caption: string;
  title: ReactNode;
  badge: ReactNode;
}>;

/** A card that opens the results of a run. */
export function RunLinkCard({
  runId,
  caption,
  title,
  badge,
  children,
}: RunLinkCardProps): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/run/${runId}`)}>
      <Card>
        <CardSection>
          <Column gap="xs">
            <Row>
              <Row grow wrap justify="space-between">
                <AppText variant="caption" color="foregroundMuted">
                  {caption}
                </AppText>
                {badge}
              </Row>
              <Icon icon={ChevronRight} color="foregroundMuted" />
            </Row>
            {title}
          </Column>
          {children}
        </CardSection>
      </Card>
    </Touchable>
  );
}
