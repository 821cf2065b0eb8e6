import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { BarAxis, BarLegend } from '@/components/graphics/BarDiagram';
import { CardSection, CardSlice } from '@/components/layout/Card';
import { LIST_CONTENT_STYLE } from '@/components/layout/ScreenContainer';
import { VirtualList } from '@/components/layout/VirtualList';
import { siteDatingStrings as strings } from '@/core/i18n/site-dating';
import { SPACING } from '@/core/theme/dimensions';
import type { OwnMasterMembers } from '@/db/site-dating-repository';
import type { Region } from '@/domain/region';
import type { ReviewedSample, SiteReview } from '@/domain/site-review/review';

import { GenusHeading } from './GenusHeading';
import { GroupHeader } from './GroupHeader';
import { GroupMasterRow } from './GroupMasterRow';
import { ProposalRow } from './ProposalRow';
import type { ReviewDialog } from './ReviewDialogHost';
import { listReviewItems, type ReviewItem } from './review-items';

type ReviewListProps = {
  review: SiteReview;
  region: Region;
  ownMasters: OwnMasterMembers[];
  /** True while the result is outdated or being replaced. */
  isLocked: boolean;
  isSelected: (entry: ReviewedSample) => boolean;
  onSelect: (entry: ReviewedSample, isSelected: boolean) => void;
  onOpenDialog: (dialog: ReviewDialog) => void;
  onStartAgain: () => void;
};

function Notice({ review, onStartAgain }: ReviewListProps): ReactElement | null {
  const { outdatedReason, addedSampleCount } = review;
  if (!outdatedReason && addedSampleCount === 0) return null;
  return (
    <View style={styles.spaced}>
      {outdatedReason ? (
        <Banner
          tone="warning"
          title={strings.outdated.title}
          message={strings.outdated[outdatedReason]}
        />
      ) : (
        <Banner
          tone="info"
          message={strings.samplesAdded(addedSampleCount)}
          action={{ label: strings.start, onPress: onStartAgain }}
        />
      )}
    </View>
  );
}

function renderContent(item: ReviewItem, props: ReviewListProps): ReactElement {
  const { isLocked, onOpenDialog } = props;
  switch (item.kind) {
    case 'genus':
      return <GenusHeading request={item.request} region={props.region} />;
    case 'groupHeader':
      return (
        <GroupHeader
          group={item.group}
          onOpenEvidence={() => onOpenDialog({ kind: 'evidence', group: item.group })}
        />
      );
    case 'axis':
      return <BarAxis timbers={item.timbers} scale={item.scale} />;
    case 'sample':
      return (
        <ProposalRow
          entry={item.entry}
          scale={item.scale}
          isSelected={props.isSelected(item.entry)}
          onSelect={isLocked ? null : (isSelected) => props.onSelect(item.entry, isSelected)}
          onPress={() => onOpenDialog({ kind: 'sample', entry: item.entry })}
        />
      );
    case 'groupFooter':
      return (
        <>
          <BarLegend timbers={item.timbers} />
          <GroupMasterRow
            group={item.group.group}
            ownMasters={props.ownMasters}
            disabled={isLocked}
            onSave={() => onOpenDialog({ kind: 'saveMaster', group: item.group })}
          />
        </>
      );
    case 'ungroupedHeader':
      return (
        <CardSection style={styles.ungrouped}>
          <AppText variant="heading" role="heading">
            {strings.ungrouped.title}
          </AppText>
          <AppText variant="detail" color="foregroundMuted">
            {strings.ungrouped.message}
          </AppText>
        </CardSection>
      );
  }
}

function renderItem(item: ReviewItem, props: ReviewListProps): ReactElement {
  const content = renderContent(item, props);
  if (item.kind === 'genus' || item.kind === 'groupHeader') {
    return <View style={styles.spaced}>{content}</View>;
  }
  const isFirst = (item.kind === 'axis' && item.isFirst) || item.kind === 'ungroupedHeader';
  const isLast = item.kind === 'groupFooter' || (item.kind === 'sample' && item.isLast);
  return (
    <View style={isFirst && styles.spaced}>
      <CardSlice isFirst={isFirst} isLast={isLast}>
        {content}
      </CardSlice>
    </View>
  );
}

export function ReviewList(props: ReviewListProps): ReactElement {
  const items = useMemo(() => listReviewItems(props.review), [props.review]);
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={<Notice {...props} />}
      renderItem={({ item }) => renderItem(item, props)}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: SPACING.md }, ungrouped: { gap: 0 } });
