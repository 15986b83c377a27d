import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Part } from '@/core/types';
import { useGeneration, useInventory } from '@/hooks/useInventory';
import { useRead } from '@/hooks/useRead';
import { Spinner } from '@/ui/components/Spinner';

import { ReadFailure } from '../messages/ReadFailure';

interface Props {
  id: string;
  children: (part: Part) => ReactElement;
}

function Reader({ id, children }: Props): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const { value, problem, retry } = useRead(
    useCallback(() => inventory.readPart(id), [inventory, id]),
  );
  if (problem) return <ReadFailure problem={problem} onRetry={retry} />;
  return value ? children(value) : <Spinner label={t('common.loading')} />;
}

/** Reads a part for a screen. If all data is replaced, the screen starts afresh. */
export function WithPart(props: Props): ReactElement {
  return <Reader key={`${useGeneration()} ${props.id}`} {...props} />;
}
