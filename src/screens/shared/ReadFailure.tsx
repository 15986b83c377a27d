import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '@/core/problem';
import { describeProblem } from '@/i18n/format';
import { Button } from '@/ui/components/Button';
import { EmptyView } from '@/ui/components/EmptyView';

export function NotFound({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView glyph="🔍" title={title ?? t('common.notFound')} message={t('common.notFoundHint')}>
      <Button label={t('common.backToParts')} onPress={() => router.dismissTo('/')} />
    </EmptyView>
  );
}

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
