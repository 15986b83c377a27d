import { createContext, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { problemOf, type Problem } from '@/core/problem';
import type { Repository } from '@/repositories/repository';
import { removeCachedBackups } from '@/services/backupFiles';
import { openStorage, resetStorage } from '@/services/storage';
import { dataLoaded } from '@/store/catalogSlice';
import { PartCache } from '@/store/partCache';

interface Storage {
  repository: Repository;
  parts: PartCache;
}

const StorageContext = createContext<Storage | null>(null);

export function useStorage(): Storage {
  const storage = useContext(StorageContext);
  if (!storage) throw new Error('useStorage needs a StorageProvider');
  return storage;
}

interface Props {
  children: ReactNode;
  opening: ReactElement;
  renderFailure: (problem: Problem, retry: () => void) => ReactElement;
}

/** Shows its children only once the database is open. */
export function StorageProvider({ children, opening, renderFailure }: Props): ReactElement {
  const dispatch = useDispatch();
  const [attempt, setAttempt] = useState(0);
  const [storage, setStorage] = useState<Storage>();
  const [problem, setProblem] = useState<Problem>();

  useEffect(() => {
    async function start(): Promise<void> {
      if (attempt > 0) await resetStorage();
      const repository = await openStorage();
      const [options, preferences] = await Promise.all([
        repository.listOptions(),
        repository.getSettings(),
      ]);
      dispatch(dataLoaded({ options, preferences }));
      setStorage({ repository, parts: new PartCache(repository) });
      removeCachedBackups().catch(() => undefined);
    }
    start().catch((error: unknown) => setProblem(problemOf(error)));
  }, [attempt, dispatch]);

  if (storage) return <StorageContext value={storage}>{children}</StorageContext>;
  if (!problem) return opening;
  return renderFailure(problem, () => {
    setProblem(undefined);
    setAttempt(attempt + 1);
  });
}
