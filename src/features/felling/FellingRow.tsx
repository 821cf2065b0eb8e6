import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Checkbox } from '@/components/controls/Checkbox';
import { TimberBar } from '@/components/graphics/BarDiagram';
import type { SpanScale } from '@/components/graphics/SpanBar';
import { TimberRow } from '@/components/records/TimberRow';
import { describeTimber } from '@/core/i18n/bar-diagram';
import { fellingStrings as strings, formatFellingDate } from '@/core/i18n/felling';
import { MIN_AGREEMENT_INDEX } from '@/domain/felling/combine-felling-dates';
import type { DatedTimber } from '@/domain/site-review/timber';

type FellingRowProps = {
  timber: DatedTimber;
  scale: SpanScale;
  isSelected: boolean;
  isUserJudgement: boolean;
  /** Its agreement with the combined date, in percent. */
  agreementIndex: number | null;
  onToggle: () => void;
};

export function FellingRow(props: FellingRowProps): ReactElement {
  const { timber, scale, isSelected, isUserJudgement, agreementIndex, onToggle } = props;
  const { id, sampleId } = timber.sample;
  const notes: string[] = [];
  if (isUserJudgement) notes.push(strings.userJudgement);
  if (agreementIndex !== null && agreementIndex < MIN_AGREEMENT_INDEX) {
    notes.push(strings.timberAgreement(agreementIndex));
  }
  return (
    <TimberRow
      label={sampleId}
      description={[describeTimber(timber), ...notes].join('. ')}
      leading={
        <Checkbox label={strings.combine(sampleId)} checked={isSelected} onChange={onToggle} />
      }
      trailing={<AppText variant="label">{formatFellingDate(timber.fellingDate)}</AppText>}
      onPress={() => router.push(`/sample/${id}`)}
    >
      <TimberBar timber={timber} scale={scale} />
      {notes.length > 0 && (
        <AppText variant="caption" color="matchWeak">
          {notes.join(' · ')}
        </AppText>
      )}
    </TimberRow>
  );
}
