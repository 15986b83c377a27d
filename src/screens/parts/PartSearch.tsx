import debounce from 'lodash/debounce';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useInventory, useQuery } from '@/hooks/useInventory';
import { searchTyped, typingPaused } from '@/store/querySlice';
import { SearchField } from '@/ui/components/SearchField';

import { isSearchFocused } from './AboveSearchKeyboard';

/** The list changes after the pause. The database is asked half way through it. */
const TYPING_PAUSE_MS = 200;

/** A component of its own, so that a keystroke renders nothing else. */
export function PartSearch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const inventory = useInventory();
  const text = useQuery(({ typed }) => typed);
  const [read, show] = useMemo(
    () => [
      debounce(() => inventory.readSearchEarly(), TYPING_PAUSE_MS / 2),
      debounce(() => dispatch(typingPaused()), TYPING_PAUSE_MS),
    ],
    [inventory, dispatch],
  );
  useEffect(() => () => [read, show].forEach((waiting) => waiting.cancel()), [read, show]);

  function type(value: string): void {
    dispatch(searchTyped(value));
    for (const waiting of [read, show]) {
      waiting();
      if (value === '') waiting.flush();
    }
  }

  return (
    <SearchField
      testID="search"
      label={t('parts.search')}
      value={text}
      onChangeText={type}
      onFocusChange={isSearchFocused.set}
    />
  );
}
