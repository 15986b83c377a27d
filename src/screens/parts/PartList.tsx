import { router } from 'expo-router';
import memoize from 'lodash/memoize';
import { memo, useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canReorder } from '@/core/filter';
import { moveBetween } from '@/core/ordering';
import { matchedNoteLines } from '@/core/search/noteLines';
import type { Part } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useOptionsById } from '@/hooks/useOptions';
import { useReport } from '@/hooks/useSubmit';
import { useTap } from '@/hooks/useTap';
import { formatDay } from '@/i18n/format';
import { isPartRow } from '@/store/listRows';
import type { Listing } from '@/store/partListing';
import { announce } from '@/ui/announce';
import { ReorderableList, type RowDrag } from '@/ui/list/ReorderableList';
import { nudgedIndex } from '@/ui/moveActions';

import { ListHeading } from './ListHeading';
import { PartRow, ShownNoteContext, type RowKit } from './PartRow';
import type { RowLayout } from './rowLayout';

const typeOf = (id: string): string => (isPartRow(id) ? 'part' : 'heading');

// navigate, not push: it opens one screen, however often it is asked.
const openPart = (id: string): void => router.navigate(`/part/${id}`);

interface Props {
  listing: Listing;
  layout: RowLayout;
  footerHeight: number;
  /** A part to bring into view, by its place among the listing's ids. */
  arrival?: { index: number };
  onAdjust: (id: string) => void;
}

export const PartList = memo(function PartList(props: Props): ReactElement {
  const { listing, layout, arrival, onAdjust } = props;
  const { ids, query, search, lookalikes } = listing;
  const { t } = useTranslation();
  const inventory = useInventory();
  const options = useOptionsById();
  const report = useReport();
  const onTap = useTap();

  // One function for good: rows hold it, and must not render again when the order changes.
  const move = useCallback(
    (id: string, toIndex: (from: number) => number): number | null => {
      const order = inventory.watch.list.get().listing?.ids ?? [];
      const from = order.indexOf(id);
      const step = moveBetween(order, from, toIndex(from));
      if (step) void report(() => inventory.movePart(step));
      return step && toIndex(from);
    },
    [inventory, report],
  );

  const kit = useMemo<RowKit>(() => {
    const onNudge: RowKit['onNudge'] = (id, nudge) => {
      const index = move(id, (from) => nudgedIndex(from, nudge));
      if (index !== null) announce(t('common.moved', { position: index + 1 }));
    };
    const dayOf = memoize(
      (iso: string) => {
        const shown = formatDay(t, iso);
        return { shown, spoken: `${t('parts.updated')} ${shown}` };
      },
      (iso) => new Date(iso).toDateString() + new Date().getFullYear(),
    );
    return { t, options, layout, dayOf, onOpen: openPart, onTap, onAdjust, onNudge };
  }, [t, options, layout, onTap, onAdjust, move]);

  const renderRow = useCallback(
    (id: string, drag: RowDrag) =>
      isPartRow(id) ? <PartRow id={id} kit={kit} {...drag} /> : <ListHeading row={id} />,
    [kit],
  );

  const shownNote = useCallback(
    (part: Part) =>
      (lookalikes.has(part.id) ? [part.note] : search ? matchedNoteLines(search, part) : []).join(
        '\n',
      ),
    [search, lookalikes],
  );

  const follow = useCallback((topRow: number) => inventory.showRow(topRow), [inventory]);

  // Headings are low, so they don't count.
  const screenful =
    layout.rowsInView + ids.slice(0, layout.rowsInView * 2).filter((id) => !isPartRow(id)).length;

  useEffect(() => inventory.readAhead(), [inventory, ids]);

  return (
    <ShownNoteContext value={shownNote}>
      <ReorderableList
        ids={ids}
        typeOf={typeOf}
        renderRow={renderRow}
        footerHeight={props.footerHeight}
        topFor={query}
        target={arrival}
        onScroll={follow}
        onMove={canReorder(query) ? (id, to) => move(id, () => to) : undefined}
        screenful={screenful}
      />
    </ShownNoteContext>
  );
});
