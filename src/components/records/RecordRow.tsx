import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Sample } from '@/domain/samples/sample';

import { AppText } from '../AppText';
import { SpeciesName } from './SpeciesName';
import { Touchable } from '../controls/Touchable';
import { StatusBadge } from '../feedback/Badges';
import { CoreStrip } from '../graphics/CoreStrip';
import { CardSection } from '../layout/Card';
import { Row } from '../layout/Stack';

type RecordRowProps = PropsWithChildren<{
  core: Pick<Sample, 'widthsUm' | 'pith' | 'barkEdge'>;
  onPress: () => void;
}>;

/** A list row about one sample: the lines below, then its core strip. */
export function RecordRow({ core, onPress, children }: RecordRowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <CardSection style={styles.section}>
        {children}
        <CoreStrip {...core} />
      </CardSection>
    </Touchable>
  );
}

/** `trailing` is a year or statistic, which is never truncated. */
type LineProps = { trailing: ReactNode };

export function SampleLabel({
  sample,
  trailing,
}: LineProps & { sample: Pick<Sample, 'sampleId' | 'status'> }): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.wrappingLine}>
      <Row style={styles.shrink}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrink}>
          {sample.sampleId}
        </AppText>
        <StatusBadge status={sample.status} />
      </Row>
      {trailing}
    </Row>
  );
}

export function RecordLine({ trailing, children }: PropsWithChildren<LineProps>): ReactElement {
  return (
    <Row justify="space-between">
      <AppText variant="detail" color="foregroundMuted" numberOfLines={2} style={styles.shrink}>
        {children}
      </AppText>
      {trailing}
    </Row>
  );
}

export function SampleOrigin({
  sample,
  trailing,
}: LineProps & { sample: Pick<Sample, 'species' | 'siteName'> }): ReactElement {
  return (
    <RecordLine trailing={trailing}>
      <SpeciesName species={sample.species} />
      {sample.siteName && ` · ${sample.siteName}`}
    </RecordLine>
  );
}

const styles = StyleSheet.create({
  section: { gap: 3, paddingVertical: 10 },
  wrappingLine: { rowGap: 2 },
  shrink: { flexShrink: 1 },
});
