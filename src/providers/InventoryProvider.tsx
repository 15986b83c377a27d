import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nContext } from 'react-i18next';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';

import { problemOf, type Problem } from '@/core/problem';
import { removeCachedFiles } from '@/services/files';
import { followPreferences } from '@/startup/followPreferences';
import { forgetInventory, openInventory } from '@/startup/openInventory';
import type { Inventory } from '@/store/inventory';

export const InventoryContext = createContext<Inventory | null>(null);

interface Props {
  children: ReactNode;
  opening: ReactElement;
  renderFailure: (problem: Problem, retry: () => void) => ReactElement;
}

/** Shows its children only once the database is open. */
export function InventoryProvider({ children, opening, renderFailure }: Props): ReactElement {
  // The instance itself: useTranslation gives a copy, whose language never changes.
  const translator = useContext(I18nContext).i18n;
  const [attempt, setAttempt] = useState(0);
  const [{ inventory, problem }, setOutcome] = useState<{
    inventory?: Inventory;
    problem?: Problem;
  }>({});

  useEffect(() => {
    const opened = openInventory();
    const stop = followPreferences(opened, translator);
    opened.then(
      (ready) => setOutcome({ inventory: ready }),
      (error: unknown) => setOutcome({ problem: problemOf(error) }),
    );
    void removeCachedFiles();
    return stop;
  }, [attempt, translator]);

  function retry(): void {
    // Once its open has failed, the browser's SQLite worker fails until the page is loaded again.
    if (Platform.OS === 'web') return location.reload();
    forgetInventory();
    setOutcome({});
    setAttempt(attempt + 1);
  }

  if (!inventory) return problem ? renderFailure(problem, retry) : opening;
  return (
    <InventoryContext value={inventory}>
      <Provider store={inventory.query}>{children}</Provider>
    </InventoryContext>
  );
}
