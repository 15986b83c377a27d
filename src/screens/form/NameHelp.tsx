import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBlank } from '@/core/fields';
import { useInventory, useLivePart } from '@/hooks/useInventory';
import { useLookup } from '@/hooks/useLookup';
import type { Lookups } from '@/repositories/repository';
import { AppText } from '@/ui/components/AppText';
import { ChipStrip, SlimChip } from '@/ui/components/Chip';
import { Live } from '@/ui/components/Live';
import { space } from '@/ui/theme';

interface Props {
  name: string;
  /** The name is the one that the edited part already has. */
  isUnchanged: boolean;
  isDuplicate: boolean;
  /** An edit makes the part the same as another. A name alone is ordinary. */
  isWarning: boolean;
  onPick: (name: string) => void;
}

/** The line under Name: the duplicate warning, and owned names to pick from. */
export function NameHelp({
  name,
  isUnchanged,
  isDuplicate,
  isWarning,
  onPick,
}: Props): ReactElement {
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

  const hasAny = suggestions.length > 0;
  if (!hasAny && !isDuplicate) {
    return (
      <AppText size="caption" tone="secondary">
        {t('form.onlyName')}
      </AppText>
    );
  }
  return (
    <View style={styles.line}>
      {isDuplicate ? (
        <Live
          testID="duplicate-notice"
          size="caption"
          tone={isWarning ? 'warning' : 'secondary'}
          bold={isWarning}
          text={t(isWarning ? 'form.twin' : 'form.duplicate')}
          style={hasAny ? styles.half : styles.whole}
        />
      ) : null}
      {hasAny ? (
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
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // A long name wraps, within the smallest screen.
  suggestion: { maxWidth: 280 },
  half: { width: '45%' },
  whole: { flex: 1 },
});
