import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { Column, Row } from '@/components/layout/Stack';
import { formatGenus, siteDatingStrings as strings } from '@/core/i18n/site-dating';
import type { Region } from '@/domain/region';
import type { GenusRequest } from '@/domain/site-dating/types';

type GenusHeadingProps = { request: GenusRequest; region: Region };

/** Says which masters the samples of one genus are searched against. */
export function GenusHeading({ request, region }: GenusHeadingProps): ReactElement {
  const { genus, samples, masterIds } = request;
  return (
    <Column gap="sm">
      <Row wrap align="baseline" justify="space-between" style={{ rowGap: 0 }}>
        <AppText variant="heading" role="heading" style={{ flexShrink: 1 }}>
          {formatGenus(genus)}
        </AppText>
        <AppText variant="detail" color="foregroundMuted" style={{ flexShrink: 1 }}>
          {strings.search(samples.length, masterIds.length, region)}
        </AppText>
      </Row>
      {masterIds.length === 0 && <Banner tone="warning" message={strings.noMasters} />}
    </Column>
  );
}
