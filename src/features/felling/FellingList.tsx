import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import {
  BAR_TICK_COUNT,
  BarAxis,
  BarLegend,
  BARS_PER_AXIS,
} from '@/components/graphics/BarDiagram';
import { fitBarScale } from '@/components/graphics/bar-diagram-geometry';
import { CardSlice, Divider } from '@/components/layout/Card';
import { LIST_CONTENT_STYLE } from '@/components/layout/ScreenContainer';
import { Column, Row } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { fellingStrings as strings } from '@/core/i18n/felling';
import type { DatedTimber, TimberCombination } from '@/domain/site-review/timber';

import { FellingRow } from './FellingRow';
import { SapwoodSection } from './SapwoodSection';
import type { FellingOverview } from './load-felling-overview';

type FellingListProps = {
  overview: FellingOverview;
  selectedIds: readonly string[];
  combination: TimberCombination | null;
  onSelect: (sampleIds: string[]) => void;
};

function ListHeader({ overview, selectedIds, onSelect }: FellingListProps): ReactElement {
  const { timbers } = overview;
  const sampleIds = timbers.map(({ sample }) => sample.id);
  const hasSelection = sampleIds.some((id) => selectedIds.includes(id));
  return (
    <Column gap="xs">
      <SapwoodSection overview={overview} />
      <Row wrap justify="space-between">
        <AppText variant="heading" role="heading">
          {strings.timbers}
        </AppText>
        <Button
          variant="text"
          label={hasSelection ? strings.deselectAll : strings.selectAll}
          onPress={() => onSelect(hasSelection ? [] : sampleIds)}
        />
      </Row>
    </Column>
  );
}

function ListFooter({ timbers, undatedCount }: FellingOverview): ReactElement {
  return (
    <Column gap="md">
      <CardSlice isFirst={false} isLast>
        <BarLegend timbers={timbers} />
      </CardSlice>
      {undatedCount > 0 && (
        <AppText variant="detail" color="foregroundMuted">
          {strings.undated(undatedCount)}
        </AppText>
      )}
    </Column>
  );
}

export function FellingList(props: FellingListProps): ReactElement {
  const { overview, selectedIds, combination, onSelect } = props;
  const { timbers, userJudgedSampleIds } = overview;
  const scale = useMemo(() => fitBarScale(timbers, BAR_TICK_COUNT), [timbers]);

  function renderRow(timber: DatedTimber): ReactElement {
    const { id } = timber.sample;
    const isSelected = selectedIds.includes(id);
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    return (
      <FellingRow
        {...{ timber, scale, isSelected }}
        isUserJudgement={userJudgedSampleIds.has(id)}
        agreementIndex={
          combination?.sampleAgreementIndices[combination.timbers.indexOf(timber)] ?? null
        }
        onToggle={() => onSelect(isSelected ? otherIds : [...otherIds, id])}
      />
    );
  }

  return (
    <VirtualList
      data={timbers}
      keyExtractor={(timber) => timber.sample.id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={<ListHeader {...props} />}
      ListFooterComponent={<ListFooter {...overview} />}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={false}>
          {index % BARS_PER_AXIS === 0 && (
            <>
              <BarAxis timbers={timbers} scale={scale} />
              <Divider />
            </>
          )}
          {renderRow(item)}
        </CardSlice>
      )}
    />
  );
}
