import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { filtersCleared } from '@/store/querySlice';
import { Button } from '@/ui/components/Button';

export function ClearFiltersButton(props: Partial<ComponentProps<typeof Button>>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Button
      {...props}
      label={t('parts.clearFilters')}
      testID="clear-filters"
      onPress={() => dispatch(filtersCleared())}
    />
  );
}
