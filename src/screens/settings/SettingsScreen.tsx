import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, SORTS } from '@/core/types';
import { usePreferences } from '@/hooks/useSettings';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { ChipChoice } from '@/ui/components/Chip';
import { FieldScroller } from '@/ui/components/FieldScroller';

import { BackupCard } from './BackupCard';
import { DeleteAllDialog } from './DeleteAllDialog';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [preferences, savePreferences] = usePreferences();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <FieldScroller>
        <Card title={t('settings.defaultSort')}>
          <ChipChoice
            testID="default-sort"
            label={t('settings.defaultSort')}
            values={SORTS}
            value={preferences.defaultSort}
            labelOf={(sort) => t(`sorts.${sort}`)}
            onChange={(defaultSort) => savePreferences({ defaultSort })}
          />
        </Card>
        <Card title={t('settings.language')}>
          <ChipChoice
            testID="language"
            label={t('settings.language')}
            values={LANGUAGES}
            value={preferences.language}
            labelOf={(language) => t(`settings.languages.${language}`)}
            onChange={(language) => savePreferences({ language })}
          />
        </Card>
        <BackupCard />
        <Card title={t('settings.data')}>
          <Button
            kind="plainDanger"
            label={t('settings.deleteAll')}
            testID="delete-all"
            onPress={() => setDeleting(true)}
          />
        </Card>
      </FieldScroller>
      {isDeleting ? <DeleteAllDialog onClosed={() => setDeleting(false)} /> : null}
    </>
  );
}
