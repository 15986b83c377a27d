import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
