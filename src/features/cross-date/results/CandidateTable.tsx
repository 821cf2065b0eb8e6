import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { MatchBadge } from '@/components/feedback/Badges';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { getCurrentYear } from '@/core/clock';
import { commonStrings } from '@/core/i18n/common';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { formatPercentage, formatStatistic } from '@/core/i18n/format';
import { SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import { listTableRows, type MasterTable } from '@/domain/analyses/master-table';
import { getMatchFlag, isAmbiguous } from '@/domain/crossdating/flags';
import type { Candidate } from '@/domain/crossdating/types';
import { formatYear } from '@/domain/years';

const strings = crossDateStrings.table;

const RANKED_ROW_COUNT = 10;
/** In dp at the default font size. */
const YEAR_COLUMN_WIDTH = 60;
const NUMBER_COLUMNS = [
  { title: strings.t, width: 46, format: ({ t }: Candidate) => formatStatistic(t) },
  { title: strings.r, width: 46, format: ({ r }: Candidate) => formatStatistic(r) },
  { title: strings.glk, width: 66, format: ({ glk }: Candidate) => formatPercentage(glk) },
  { title: strings.overlap, width: 52, format: ({ overlap }: Candidate) => String(overlap) },
];

const COLUMNS_WIDTH = NUMBER_COLUMNS.reduce((sum, { width }) => sum + width, YEAR_COLUMN_WIDTH);
/** The margin of the screen, the border of the card and the padding of a row, on both sides. */
const INSETS_WIDTH = 2 * (SPACING.lg + 1 + SPACING.md);

type CandidateRowProps = {
  candidate: Candidate;
  isSelected: boolean;
  isAccepted: boolean;
  onSelect: (endYear: number) => void;
};

function CandidateRow(props: CandidateRowProps): ReactElement {
  const { candidate, isSelected, isAccepted, onSelect } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flag = getMatchFlag(candidate);
  const isFuture = candidate.endYear > getCurrentYear();
  const notes = isFuture ? [strings.future] : isAccepted ? [strings.accepted] : [];
  const color = isFuture ? 'foregroundMuted' : 'foreground';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={strings.rowLabel(candidate, flag ? [commonStrings.flags[flag], ...notes] : notes)}
      onPress={() => onSelect(candidate.endYear)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {isSelected && <View style={styles.selectionBar} />}
      <Row
        grow
        wrap
        gap="xs"
        style={[styles.yearCell, { minWidth: YEAR_COLUMN_WIDTH * fontScale }]}
      >
        <AppText variant="bodyStrong" color={color}>
          {formatYear(candidate.endYear)}
        </AppText>
        {flag && <MatchBadge inline flag={flag} />}
        {notes.map((note) => (
          <AppText key={note} variant="caption" color="foregroundMuted">
            {note}
          </AppText>
        ))}
      </Row>
      {NUMBER_COLUMNS.map(({ title, width, format }, index) => (
        <AppText
          key={title}
          variant={index === 0 ? 'bodyStrong' : 'body'}
          color={color}
          align="right"
          style={{ minWidth: width * fontScale }}
        >
          {format(candidate)}
        </AppText>
      ))}
    </Touchable>
  );
}

function HeaderRow(): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row aria-hidden gap="none" align="flex-end" style={useStyles().header}>
      <Column grow>
        <AppText variant="caption" color="foregroundMuted">
          {strings.endYear}
        </AppText>
      </Column>
      {NUMBER_COLUMNS.map(({ title, width }) => (
        <AppText
          key={title}
          variant="caption"
          color="foregroundMuted"
          align="right"
          style={{ width: width * fontScale }}
        >
          {title}
        </AppText>
      ))}
    </Row>
  );
}

/** Columns that do not fit scroll sideways, since no statistic may be truncated. */
function ColumnScroller({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const overflows = COLUMNS_WIDTH * fontScale + INSETS_WIDTH > width;
  return overflows ? (
    <ScrollView horizontal testID="column-scroller">
      {children}
    </ScrollView>
  ) : (
    children
  );
}

type CandidateTableProps = {
  table: MasterTable;
  selectedEndYear: number | undefined;
  acceptedEndYear: number | null;
  onSelect: (endYear: number) => void;
};

export function CandidateTable(props: CandidateTableProps): ReactElement {
  const { table, selectedEndYear, acceptedEndYear, onSelect } = props;
  const styles = useStyles();
  return (
    <Card>
      {isAmbiguous(table.candidates) && (
        <Row wrap style={styles.ambiguity}>
          <MatchBadge flag="ambiguous" />
          <AppText variant="caption" style={styles.ambiguityText}>
            {strings.ambiguous}
          </AppText>
        </Row>
      )}
      <ColumnScroller>
        <View role="radiogroup" aria-label={table.masterName}>
          <HeaderRow />
          {listTableRows(table).map((candidate, index) => (
            <Fragment key={candidate.endYear}>
              {index === RANKED_ROW_COUNT && (
                <AppText variant="caption" color="foregroundMuted" style={styles.separator}>
                  {strings.belowTop}
                </AppText>
              )}
              <CandidateRow
                candidate={candidate}
                isSelected={candidate.endYear === selectedEndYear}
                isAccepted={candidate.endYear === acceptedEndYear}
                onSelect={onSelect}
              />
            </Fragment>
          ))}
        </View>
      </ColumnScroller>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ambiguity: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  ambiguityText: { flexGrow: 1, flexBasis: 160 },
  header: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  selectedRow: { backgroundColor: colors.surfaceSelected },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.actionFill,
  },
  yearCell: { rowGap: 0 },
  separator: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surfaceInset,
  },
}));
