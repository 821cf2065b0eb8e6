import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { ActionBar } from '@/components/layout/ActionBar';
import { Row } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { formatPercentage } from '@/core/i18n/format';
import { siteDatingStrings as strings } from '@/core/i18n/site-dating';

import type { SiteDatingRun } from './useSiteDatingRun';

export function RunProgressBar({ run }: { run: SiteDatingRun }): ReactElement {
  return (
    <ActionBar>
      <Row wrap justify="space-between">
        <AppText variant="label">{strings.running}</AppText>
        <AppText variant="label">{formatPercentage(100 * run.fraction)}</AppText>
      </Row>
      <ProgressBar label={strings.running} fraction={run.fraction} />
      <Button label={commonStrings.cancel} variant="secondary" onPress={run.cancel} />
    </ActionBar>
  );
}
