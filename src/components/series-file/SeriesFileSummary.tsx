import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { fileFormatNames } from '@/core/i18n/formats';
import { seriesFileStrings as strings } from '@/core/i18n/series-file';
import { useLargeText } from '@/core/theme/useLargeText';
import type { SeriesFile } from '@/domain/import/series-file';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ParseProblems } from './ParseProblems';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Stack';

type SeriesFileSummaryProps = { file: SeriesFile; onReplace: () => void };

/** The name and format of a file that was read, and everything that its reader reported. */
export function SeriesFileSummary({ file, onReplace }: SeriesFileSummaryProps): ReactElement {
  const { format, series, errors } = file.result;
  const isStacked = useLargeText();
  const replaceButton = (
    <Button
      variant={isStacked ? 'secondary' : 'text'}
      label={strings.replace}
      onPress={onReplace}
    />
  );
  return (
    <Column gap="md">
      <Row gap="md">
        <Icon icon={FileText} size="header" color="actionFill" />
        <Column grow>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {file.source.name ?? strings.pastedText}
          </AppText>
          <AppText variant="detail" color="foregroundMuted">
            {format && `${fileFormatNames[format]} · `}
            {strings.seriesCount(series.length, errors.length)}
          </AppText>
        </Column>
        {!isStacked && replaceButton}
      </Row>
      {isStacked && replaceButton}
      <ParseProblems result={file.result} errorsTitle={strings.errorsTitle(errors.length)} />
    </Column>
  );
}
