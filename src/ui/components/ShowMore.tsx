import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const PAGE = 60;

interface Props<T> {
  items: readonly T[];
  /** How many to draw at first. */
  first: number;
  children: (shown: readonly T[]) => ReactNode;
}

/** Draws a long run of things a page at a time, since thousands at once would stall the screen. */
export function ShowMore<T>({ items, first, children }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  // The button takes the room of a few more.
  const count = items.length <= limit * 1.5 && limit === first ? items.length : limit;
  return (
    <>
      {children(items.slice(0, count))}
      {count < items.length ? (
        <Button
          kind="plain"
          testID="show-more"
          label={t('common.showMore', { more: items.length - count })}
          onPress={() => setLimit(limit + PAGE)}
        />
      ) : null}
    </>
  );
}
