import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '@/core/problem';
import { describeProblem } from '@/i18n/format';
import { Button } from '@/ui/components/Button';
import { EmptyView } from '@/ui/components/EmptyView';

import { NotFound } from './NotFound';

interface Props {
  problem: Problem;
  onRetry: () => void;
  title?: string;
}

/** Stands in for data that couldn't be read, so that a failure never looks like "nothing". */
export function ReadFailure({ problem, onRetry, title }: Props): ReactElement {
  const { t } = useTranslation();
  const message = describeProblem(t, problem);
  if (problem.code === 'partGone') return <NotFound title={message} />;
  return (
    <EmptyView glyph="⚠️" title={title ?? t('common.readFailed')} message={message}>
      <Button label={t('common.retry')} testID="retry" onPress={onRetry} />
    </EmptyView>
  );
}
