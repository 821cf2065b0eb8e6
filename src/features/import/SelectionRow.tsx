import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Row } from '@/components/layout/Stack';
import { importStrings as strings } from '@/core/i18n/import';
import { SPACING } from '@/core/theme/dimensions';
import { hasEnoughRings } from '@/domain/import/import-entries';

import type { ImportDraft } from './useImportDraft';

/** "Select all" leaves out the short series, which would block saving. */
export function SelectionRow({ draft }: { draft: ImportDraft }): ReactElement {
  const { entries, updateEntries } = draft;
  const selectedCount = entries.filter((entry) => entry.isSelected).length;
  const canSelectMore = entries.some((entry) => !entry.isSelected && hasEnoughRings(entry));
  return (
    <Row wrap justify="space-between" style={{ marginVertical: -SPACING.sm }}>
      <AppText variant="heading" role="heading">
        {strings.selectedCount(selectedCount, entries.length)}
      </AppText>
      <Button
        variant="text"
        label={canSelectMore ? strings.selectAll : strings.selectNone}
        onPress={() =>
          updateEntries((entry) => ({ isSelected: canSelectMore && hasEnoughRings(entry) }))
        }
      />
    </Row>
  );
}
