import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Checkbox } from '@/components/controls/Checkbox';
import { TextField } from '@/components/controls/TextField';
import { Touchable } from '@/components/controls/Touchable';
import { Banner } from '@/components/feedback/Banner';
import { CoreStrip } from '@/components/graphics/CoreStrip';
import { WidthChart } from '@/components/graphics/WidthChart';
import { Card, CardSection, Divider } from '@/components/layout/Card';
import { Column, ControlRow, Row } from '@/components/layout/Stack';
import { SpeciesField } from '@/components/records/SpeciesField';
import { commonStrings } from '@/core/i18n/common';
import { importStrings as strings } from '@/core/i18n/import';
import { SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { FONT_FAMILIES } from '@/core/theme/typography';
import { useLargeText } from '@/core/theme/useLargeText';
import { convertToMicrometres } from '@/domain/formats/widths';
import { type ImportEntry, orderOldestFirst } from '@/domain/import/import-entries';
import type { EntryError } from '@/domain/import/validate-entries';

import { EntryNotes } from './EntryNotes';
import { UnitField } from './UnitField';
import { WidthTable } from './WidthTable';
import type { EntryChanges } from './useImportDraft';

type SeriesPreviewCardProps = {
  entry: ImportEntry;
  index: number;
  error: EntryError | null;
  isReversed: boolean;
  isExpanded: boolean;
  /** With several entries, each can have its own species and unit. */
  hasOwnFields: boolean;
  onChange: (index: number, changes: EntryChanges) => void;
  onExpand: (index: number | null) => void;
};

const CHART_HEIGHT = 128;

function DetailsToggle({
  entry,
  index,
  isExpanded,
  onExpand,
}: SeriesPreviewCardProps): ReactElement {
  return (
    <Touchable
      aria-label={strings.showDetails(entry.sampleId, entry.values.length)}
      aria-expanded={isExpanded}
      onPress={() => onExpand(isExpanded ? null : index)}
      style={styles.toggle}
    >
      <AppText variant="detail" color="foregroundMuted">
        {commonStrings.ringCount(entry.values.length)}
      </AppText>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="foregroundMuted" />
    </Touchable>
  );
}

function TitleRow(props: SeriesPreviewCardProps): ReactElement {
  const { entry, index, onChange } = props;
  const isStacked = useLargeText();
  return (
    <Column style={styles.titleRow}>
      <Row gap="xs">
        <Checkbox
          label={strings.selectSeries(entry.sampleId)}
          checked={entry.isSelected}
          onChange={(isSelected) => onChange(index, { isSelected })}
        />
        <Column grow>
          <TextField
            label={strings.sampleId}
            hidesLabel
            leading={
              <AppText aria-hidden variant="detail" color="foregroundMuted">
                {strings.sampleIdPrefix}
              </AppText>
            }
            value={entry.sampleId}
            onChangeText={(sampleId) => onChange(index, { sampleId })}
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.sampleId}
          />
        </Column>
        {!isStacked && <DetailsToggle {...props} />}
      </Row>
      {isStacked && <DetailsToggle {...props} />}
    </Column>
  );
}

function EntryFields({ entry, index, onChange, onExpand }: SeriesPreviewCardProps): ReactElement {
  // A collapsed card shows these fields only while one is empty, so the first letter would hide it.
  function changeEntry(changes: EntryChanges): void {
    onExpand(index);
    onChange(index, changes);
  }

  return (
    <CardSection>
      <ControlRow>
        <SpeciesField
          label={strings.ownSpecies}
          value={entry.species}
          onChange={(species) => changeEntry({ species })}
        />
        <UnitField
          label={strings.ownUnit}
          value={entry.unit}
          onChange={(unit) => changeEntry({ unit })}
        />
      </ControlRow>
    </CardSection>
  );
}

export const SeriesPreviewCard = memo(function SeriesPreviewCard(
  props: SeriesPreviewCardProps,
): ReactElement {
  const { entry, index, error, isReversed, isExpanded, hasOwnFields } = props;
  const { values, unit } = entry;
  const shownValues = useMemo(() => {
    const orderedValues = orderOldestFirst(values, isReversed);
    return unit ? convertToMicrometres(orderedValues, unit) : [...orderedValues];
  }, [values, unit, isReversed]);
  const lacksField = error === 'missingSpecies' || error === 'missingUnit';

  return (
    <Card style={styles.card}>
      <TitleRow {...props} />
      <CardSection style={styles.body}>
        {error && <Banner tone="error" title={strings.errors[error]} />}
        {/* The strip fills its width, so it needs proportions only and no unit. */}
        <CoreStrip
          size="preview"
          widthsUm={shownValues}
          pith={entry.pith}
          barkEdge={entry.barkEdge}
        />
        <EntryNotes entry={entry} />
        {isExpanded && (
          <Column>
            <AppText variant="caption" color="foregroundMuted">
              {unit ? strings.chartTitle : strings.table.rawValuesTitle}
            </AppText>
            <WidthChart
              widthsUm={shownValues}
              startYear={null}
              height={CHART_HEIGHT}
              summary={unit ? undefined : strings.rawChartSummary(values.length)}
            />
          </Column>
        )}
      </CardSection>
      {isExpanded && (
        <>
          <Divider />
          <WidthTable values={shownValues} isMicrometres={unit !== null} />
        </>
      )}
      {hasOwnFields && (isExpanded || lacksField) && (
        <>
          <Divider />
          {/* The key drops the state of a typed species when the list recycles this card. */}
          <EntryFields key={index} {...props} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  titleRow: { paddingTop: SPACING.md, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  sampleId: { fontFamily: FONT_FAMILIES.sansSemiBold },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.sm,
  },
  body: { paddingBottom: SPACING.sm },
});
