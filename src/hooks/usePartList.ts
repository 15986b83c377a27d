import { useFocusEffect } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

import { isNarrowed } from '@/core/filter';
import { applyMove, moveBetween } from '@/core/ordering';
import { problemOf, type Problem } from '@/core/problem';
import { useStorage } from '@/providers/StorageProvider';
import type { ListQuery } from '@/store/listSlice';
import { useAppSelector } from '@/store/store';
import { nextPaint } from '@/ui/nextPaint';

import { useLatest } from './useLatest';
import { useReportFailedWrite } from './useSubmit';

/** What a large phone shows. The rest follow a frame later. */
const FIRST_ROWS = 6;
/** Rows are read a block at a time, ahead of the scroll. */
const BLOCK = 40;

/** The order of the rows. It changes only when the list settles, so rows hold still under taps. */
export interface Listing {
  query: ListQuery;
  ids: string[];
  /** False while only the first rows are here. */
  isWhole: boolean;
  /** All parts, matching or not. */
  total: number;
}

interface PartList {
  listing?: Listing;
  problem?: Problem;
  settle(): void;
  /** Tells the list which row is at the top, so that it can read the rows around it. */
  showRow(index: number): void;
  move(id: string, toIndex: (from: number) => number): number | null;
}

export function canReorder({ filter, sort }: ListQuery): boolean {
  return sort === 'custom' && !isNarrowed(filter);
}

/** `onSettled` is called each time that the whole list has been read. */
export function usePartList(onSettled: (ids: string[]) => void): PartList {
  const { repository, parts } = useStorage();
  const query = useAppSelector((state) => state.list.query);
  const reportFailedWrite = useReportFailedWrite();
  const [state, setState] = useState<Pick<PartList, 'listing' | 'problem'>>({});
  const shown = useRef<Listing>(undefined);
  const topRow = useRef(0);
  const latestRequest = useRef(0);

  const show = useCallback((listing: Listing) => {
    const before = shown.current;
    const ids = before && isEqual(before.ids, listing.ids) ? before.ids : listing.ids;
    const next = { ...listing, ids };
    if (shallowEqual(before, next)) return;
    shown.current = next;
    setState({ listing: next });
  }, []);

  const fail = useCallback((error: unknown) => {
    shown.current = undefined;
    setState({ problem: problemOf(error) });
  }, []);

  const loadNear = useCallback(
    (ids: string[]) => {
      const block = Math.round(topRow.current / BLOCK);
      return parts.load(ids.slice(Math.max(0, block - 1) * BLOCK, (block + 1) * BLOCK));
    },
    [parts],
  );

  const settle = useCallback(() => {
    const request = ++latestRequest.current;
    const isLatest = (): boolean => request === latestRequest.current;
    const { filter, sort } = query;
    const isNewQuery = shown.current?.query !== query;
    // Queued together, so that no write can come between them.
    const head = isNewQuery ? repository.listParts(filter, sort, FIRST_ROWS) : null;
    const count = repository.countParts();
    const whole = Promise.all([repository.listPartIds(filter, sort), count]);
    whole.catch(() => undefined);

    async function read(): Promise<void> {
      const firstRows = await head;
      // A search changes no total, so its first rows need not wait for the count.
      const knownTotal = shown.current?.total || (await count);
      if (firstRows && isLatest()) {
        parts.put(firstRows);
        topRow.current = 0;
        const isWhole = firstRows.length < FIRST_ROWS;
        show({ query, ids: firstRows.map(({ id }) => id), isWhole, total: knownTotal });
        await nextPaint();
      }
      const [ids, total] = await whole;
      if (isLatest()) await loadNear(ids);
      if (!isLatest()) return;
      show({ query, ids, isWhole: true, total });
      onSettled(ids);
    }
    read().catch((error: unknown) => isLatest() && fail(error));
  }, [query, repository, parts, show, fail, loadNear, onSettled]);

  useFocusEffect(
    useCallback(() => {
      settle();
      const returns = AppState.addEventListener('change', (now) => now === 'active' && settle());
      return () => {
        latestRequest.current++;
        returns.remove();
      };
    }, [settle]),
  );

  const showRow = useCallback(
    (index: number) => {
      topRow.current = index;
      loadNear(shown.current?.ids ?? []).catch(fail);
    },
    [loadNear, fail],
  );

  // One function for good: rows hold it, and must not render again when the query changes.
  const move: PartList['move'] = useLatest((id, toIndex) => {
    const listing = shown.current;
    if (!listing) return null;
    const from = listing.ids.indexOf(id);
    const step = moveBetween(listing.ids, from, toIndex(from));
    if (!step) return null;
    // A read that is under way would bring the old order back.
    const request = ++latestRequest.current;
    show({ ...listing, ids: applyMove(listing.ids, step) });
    void repository
      .reorder(step)
      .catch(reportFailedWrite)
      .then(() => request === latestRequest.current && settle());
    return toIndex(from);
  });

  return { ...state, settle, showRow, move };
}
