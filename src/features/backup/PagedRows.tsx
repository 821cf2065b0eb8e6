import { Fragment, type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { CardSection, Divider } from '@/components/layout/Card';
import { restoreStrings } from '@/core/i18n/backup';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

type PagedRowsProps<T> = { items: readonly T[]; renderRow: (item: T) => ReactElement };

/** The rows of a Card that may number thousands. */
export function PagedRows<T>({ items, renderRow }: PagedRowsProps<T>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map((item, index) => (
        <Fragment key={index}>
          <Divider />
          <CardSection>{renderRow(item)}</CardSection>
        </Fragment>
      ))}
      {items.length > rowCount && (
        <>
          <Divider />
          <Button
            label={restoreStrings.showMore(items.length - rowCount)}
            variant="text"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        </>
      )}
    </>
  );
}
