import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { CheckboxMark } from '@/components/controls/Checkbox';
import { Field } from '@/components/controls/Field';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextField } from '@/components/controls/TextField';
import { Banner } from '@/components/feedback/Banner';
import { Chart } from '@/components/graphics/Chart';
import { buildLinePath, getExtent } from '@/components/graphics/chart-geometry';
import { Card, CardSection, Divider } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Column, ControlRow } from '@/components/layout/Stack';
import { ownMasterStrings as strings } from '@/core/i18n/own-master';
import { useTheme } from '@/core/theme/theme';
import {
  ERAS,
  getDraftSpan,
  type SpanDraft,
  type SpanErrorCode,
} from '@/domain/masters/own-master-draft';
import { formatYearSpan } from '@/domain/years';

export type MasterValues = { indices: ArrayLike<number>; treeCount: number };

type SpanCardProps = {
  values: MasterValues;
  draft: SpanDraft;
  hint: string;
  error: SpanErrorCode | undefined;
  onChange: (changes: Partial<SpanDraft>) => void;
};

const CHART_HEIGHT = 112;
const ERA_OPTIONS = ERAS.map((era) => ({ value: era, label: era }));

/** A null `firstYear` numbers the values from 1. */
const IndexChart = memo(function IndexChart({
  indices,
  firstYear,
}: {
  indices: ArrayLike<number>;
  firstYear: number | null;
}): ReactElement {
  const { colors, curveWidths } = useTheme();
  const firstX = firstYear ?? 1;
  return (
    <Chart
      height={CHART_HEIGHT}
      summary={strings.chartSummary(indices.length)}
      xAxis={firstYear === null ? 'rings' : 'years'}
      xDomain={[firstX, firstX + indices.length - 1]}
      yDomain={[0, getExtent(indices)[1]]}
    >
      {(xScale, yScale) => (
        <Path
          d={buildLinePath(indices, firstX, xScale, yScale)}
          fill="none"
          stroke={colors.chartMaster}
          strokeWidth={curveWidths.master}
          strokeLinejoin="round"
        />
      )}
    </Chart>
  );
});

/** Shifting the span withdraws its confirmation. */
export function SpanCard({ values, draft, hint, error, onChange }: SpanCardProps): ReactElement {
  const { indices, treeCount } = values;
  const span = getDraftSpan(draft, indices.length);
  const isUnconfirmed = error === 'spanUnconfirmed';
  return (
    <Card>
      <CardSection>
        <Column>
          <AppText variant={span ? 'display' : 'title'} aria-live="polite">
            {span ? formatYearSpan(span.startYear, span.endYear) : strings.unknownSpan}
          </AppText>
          <AppText variant="detail" color="foregroundMuted">
            {strings.size(indices.length, treeCount)}
          </AppText>
        </Column>
        <IndexChart indices={indices} firstYear={span?.startYear ?? null} />
        <ControlRow>
          <TextField
            label={strings.lastYear}
            keyboardType="number-pad"
            maxLength={5}
            value={draft.lastYear}
            onChangeText={(lastYear) => onChange({ lastYear, isSpanConfirmed: false })}
            error={error && !isUnconfirmed ? strings.errors[error] : undefined}
          />
          <Field label={strings.era}>
            <SegmentedControl
              label={strings.era}
              options={ERA_OPTIONS}
              value={draft.era}
              onChange={(era) => onChange({ era, isSpanConfirmed: false })}
            />
          </Field>
        </ControlRow>
      </CardSection>
      <Divider />
      <ListRow
        role="checkbox"
        aria-label={strings.confirmSpan}
        aria-checked={draft.isSpanConfirmed}
        accessibilityHint={hint}
        title={strings.confirmSpan}
        detail={hint}
        trailing={<CheckboxMark checked={draft.isSpanConfirmed} />}
        onPress={() => onChange({ isSpanConfirmed: !draft.isSpanConfirmed })}
      />
      {isUnconfirmed && <Banner tone="error" isFlush title={strings.errors[error]} />}
    </Card>
  );
}
