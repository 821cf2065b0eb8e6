import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { SelectField } from '@/components/controls/SelectField';
import { CardSlice } from '@/components/layout/Card';
import { LIST_CONTENT_STYLE } from '@/components/layout/ScreenContainer';
import { Column, Row } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { formatGenus, siteDatingStrings } from '@/core/i18n/site-dating';
import { SPACING } from '@/core/theme/dimensions';
import { listReviewedSamples, type ReviewedGenus } from '@/domain/site-review/review';

import { MATRIX_CELL_WIDTH, MATRIX_LABEL_WIDTH, TMatrixHeader, TMatrixRow } from './TMatrixRow';

const strings = siteDatingStrings.matrix;

/** Pages through the columns, so that the labels stay in view and only visible cells render. */
function TMatrix({ genus }: { genus: ReviewedGenus }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [firstIndex, setFirstIndex] = useState(0);
  const { sampleIds, tValues } = genus.tMatrix;
  const labelsById = new Map(
    listReviewedSamples(genus).map(({ sample }) => [sample.id, sample.sampleId]),
  );
  const labels = sampleIds.map((id) => labelsById.get(id) ?? strings.deletedSample);

  const freeWidth = width - 2 * SPACING.lg - MATRIX_LABEL_WIDTH;
  const pageSize = Math.max(1, Math.floor(freeWidth / (MATRIX_CELL_WIDTH * fontScale)));
  const lastFirstIndex = Math.max(0, labels.length - pageSize);
  const startIndex = Math.min(firstIndex, lastFirstIndex);
  const columnIndices = [...labels.keys()].slice(startIndex, startIndex + pageSize);

  return (
    <>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }}>
        <CardSlice isFirst isLast={false}>
          {lastFirstIndex > 0 && (
            <Row justify="space-between">
              <IconButton
                icon={ChevronLeft}
                label={strings.previousColumns}
                disabled={startIndex === 0}
                onPress={() => setFirstIndex(Math.max(0, startIndex - pageSize))}
              />
              <AppText variant="label" align="center" style={{ flexShrink: 1 }}>
                {strings.columns(startIndex + 1, startIndex + pageSize, labels.length)}
              </AppText>
              <IconButton
                icon={ChevronRight}
                label={strings.nextColumns}
                disabled={startIndex === lastFirstIndex}
                onPress={() => setFirstIndex(startIndex + pageSize)}
              />
            </Row>
          )}
          <TMatrixHeader columnIndices={columnIndices} />
        </CardSlice>
      </Column>
      <VirtualList
        data={sampleIds}
        keyExtractor={(id) => id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ index }) => (
          <CardSlice isFirst={false} isLast={index === labels.length - 1}>
            <TMatrixRow {...{ labels, columnIndices }} rowIndex={index} tValues={tValues[index]!} />
          </CardSlice>
        )}
        ListFooterComponent={
          <AppText variant="detail" color="foregroundMuted" style={{ paddingTop: SPACING.md }}>
            {strings.explanation}
          </AppText>
        }
      />
    </>
  );
}

/** `genera` must not be empty. */
export function TMatrixView({ genera }: { genera: ReviewedGenus[] }): ReactElement {
  const [genusName, setGenusName] = useState('');
  const genus = genera.find((entry) => entry.genus === genusName) ?? genera[0]!;
  return (
    <Column grow>
      {genera.length > 1 && (
        <Column style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }}>
          <SelectField
            label={strings.genus}
            hidesLabel
            options={genera.map((entry) => ({
              value: entry.genus,
              label: formatGenus(entry.genus),
            }))}
            value={genus.genus}
            onChange={setGenusName}
          />
        </Column>
      )}
      <TMatrix key={genus.genus} genus={genus} />
    </Column>
  );
}
