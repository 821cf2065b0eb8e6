import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { crossDateStrings } from '@/core/i18n/cross-date';
import type { MasterTable } from '@/domain/analyses/master-table';

type MasterNameProps = {
  table: Pick<MasterTable, 'masterName' | 'status'>;
  variant: 'label' | 'bodyMedium';
};

/** The status has a line of its own, so that a long name cannot truncate it. */
export function MasterName({ table, variant }: MasterNameProps): ReactElement {
  const statusLabel = crossDateStrings.masters.statuses[table.status];
  return (
    <>
      <AppText variant={variant} numberOfLines={2}>
        {table.masterName}
      </AppText>
      {statusLabel && (
        <AppText variant="caption" color="foregroundMuted">
          {statusLabel}
        </AppText>
      )}
    </>
  );
}
