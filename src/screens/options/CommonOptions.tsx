import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { commonOptions } from '@/core/commonOptions';
import { labelKey } from '@/core/folding';
import { searchLabels } from '@/core/search/labels';
import type { OptionInput, OptionKind } from '@/core/types';
import { useCatalog } from '@/hooks/useInventory';
import { useOptionsByLabel } from '@/hooks/useOptions';
import { Overline } from '@/ui/components/AppText';
import { Chip, ChipGroup, ChipStrip } from '@/ui/components/Chip';
import { space } from '@/ui/theme';

interface Props {
  kind: OptionKind;
  /** What has been typed, which narrows them. */
  search: string;
  /** On one line, under a field, where the keyboard leaves it in view. */
  isStrip?: boolean;
  onPick: (option: OptionInput) => void;
}

/** Common labels that the user doesn't have yet. None is created until it is tapped. */
export function CommonOptions({ kind, search, isStrip, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const owned = useOptionsByLabel(kind);
  const all = commonOptions(kind, useCatalog('preferences').language);
  const offered = searchLabels(all, search).filter(({ label }) => !owned.has(labelKey(label)));
  if (offered.length === 0) return null;
  const chips = offered.map((option) => (
    <Chip key={option.label} testID="common-option" {...option} onPress={() => onPick(option)} />
  ));
  return (
    <View role="group" aria-label={t('option.common')} style={styles.group}>
      {isStrip ? (
        <ChipStrip>{chips}</ChipStrip>
      ) : (
        <>
          <Overline aria-hidden>{t('option.common')}</Overline>
          <ChipGroup>{chips}</ChipGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm, paddingTop: space.xs } });
