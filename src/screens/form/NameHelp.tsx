import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isBlank } from '@/core/fields';
import { useInventory, useLivePart } from '@/hooks/useInventory';
import { useLookup } from '@/hooks/useLookup';
import type { Lookups } from '@/repositories/repository';
import { AppText } from '@/ui/components/AppText';
import { ChipStrip, SlimChip } from '@/ui/components/Chip';

interface Props {
  name: string;
  /** The name is the one that the edited part already has. */
  isUnchanged: boolean;
  onPick: (name: string) => void;
}

/** The line under Name: owned names to pick from. */
export function NameHelp({ name, isUnchanged, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const lastSaved = useLivePart(useInventory().lastUsed.partId ?? '')?.name;
  const isEmpty = isBlank(name);
  const { value: owned = [] } = useLookup(
    useCallback(
      async (lookups: Lookups) => (isEmpty || isUnchanged ? [] : lookups.suggestNames(name)),
      [name, isEmpty, isUnchanged],
    ),
  );
  const suggestions = (isEmpty ? [lastSaved] : owned).flatMap((one) =>
    one && one !== name.trim() ? one : [],
  );

  if (suggestions.length === 0) {
    return (
      <AppText size="caption" tone="secondary">
        {t('form.onlyName')}
      </AppText>
    );
  }
  return (
    <ChipStrip>
      {suggestions.map((suggestion) => (
        <SlimChip
          key={suggestion}
          testID="name-suggestion"
          label={suggestion}
          style={styles.suggestion}
          group="name-suggestion"
          onPress={() => onPick(suggestion)}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  // A long name wraps, within the smallest screen.
  suggestion: { maxWidth: 280 },
});
