import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { CoreStrip } from '@/components/graphics/CoreStrip';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { projectStrings as strings } from '@/core/i18n/projects';
import { SPACING } from '@/core/theme/dimensions';
import { useLargeText } from '@/core/theme/useLargeText';
import type { ProjectSummary } from '@/db/project-repository';
import { listRecentProjectSamples } from '@/db/sample-repository';
import { useQuery } from '@/stores/useQuery';

const MAXIMUM_STRIP_COUNT = 3;
const STRIP_ROW_HEIGHT = 22;

/** Each card loads its own widths, so the list reads only those of the projects on screen. */
function SampleStrips({ project: { id, sampleCount } }: { project: ProjectSummary }): ReactElement {
  const query = useQuery(
    useCallback((database) => listRecentProjectSamples(database, id, MAXIMUM_STRIP_COUNT), [id]),
  );
  const samples = query.status === 'loaded' ? query.data : [];
  const sampleIdWidth = useLargeText() ? '45%' : '20%';
  const minHeight = Math.min(sampleCount, MAXIMUM_STRIP_COUNT) * STRIP_ROW_HEIGHT;
  return (
    <Column aria-hidden style={{ minHeight }}>
      {samples.map((sample) => (
        <Row key={sample.id} style={styles.stripRow}>
          <AppText
            variant="caption"
            color="foregroundMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={{ width: sampleIdWidth }}
          >
            {sample.sampleId}
          </AppText>
          <Column grow>
            <CoreStrip {...sample} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export function ProjectCard({ project }: { project: ProjectSummary }): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/project/${project.id}`)} style={styles.item}>
      <Card>
        <CardSection>
          <Row>
            <Column grow>
              <AppText variant="heading" numberOfLines={2}>
                {project.name}
              </AppText>
              <AppText variant="detail" color="foregroundMuted" numberOfLines={2}>
                {strings.siteAndRegion(project)}
              </AppText>
            </Column>
            <Icon icon={ChevronRight} color="foregroundMuted" />
          </Row>
          {/* The key drops the previous project's strips when the list recycles this card. */}
          {project.sampleCount > 0 && <SampleStrips key={project.id} project={project} />}
          <AppText variant="detail" color="foregroundMuted">
            <AppText variant="label">{strings.list.sampleCount(project.sampleCount)}</AppText>
            {project.sampleCount > 0 && strings.list.finalizedCount(project.finalizedCount)}
          </AppText>
        </CardSection>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
  stripRow: { minHeight: STRIP_ROW_HEIGHT },
});
