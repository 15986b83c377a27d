import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNITS, type Unit } from '@/core/types';
import { unitName } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Chip, ChipGroup } from '@/ui/components/Chip';
import { Sheet } from '@/ui/components/Sheet';
import { Touchable } from '@/ui/components/Touchable';
import { space } from '@/ui/theme';

interface Props {
  /** Undefined while it is open. The last bag's unit and pieces then stand side by side. */
  unit: Unit | null | undefined;
  lastUnit: Unit | null;
  onChange: (unit: Unit | null) => void;
}

/** Small, at the end of Quantity: someone who counts only pieces should hardly notice it. */
export function UnitButton({ unit, lastUnit, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const nameOf = (one: Unit | null): string => t(`units.names.${one ?? 'pieces'}`);
  return (
    <>
      <View style={styles.line}>
        {unit === undefined && !isChoosing
          ? [lastUnit, null].map((one) => (
              <Chip
                key={one}
                testID={`unit-${one ?? 'pieces'}`}
                label={unitName(t, one)}
                onPress={() => onChange(one)}
                style={styles.open}
              />
            ))
          : null}
        <Touchable
          testID="field-unit"
          aria-label={`${t('fields.unit')}: ${unit === undefined ? t('units.choose') : nameOf(unit)}`}
          onPress={() => setChoosing(true)}
          style={styles.button}
        >
          <AppText tone={unit ? 'text' : 'secondary'} bold={Boolean(unit)}>
            {unit === undefined ? '▾' : `${unitName(t, unit)} ▾`}
          </AppText>
        </Touchable>
      </View>
      {isChoosing ? (
        <Sheet title={t('fields.unit')} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={t('fields.unit')} style={styles.choices}>
            <ChipGroup>
              {[null, ...UNITS].map((one) => (
                <Chip
                  key={one}
                  role="radio"
                  testID={`unit-${one ?? 'pieces'}`}
                  label={nameOf(one)}
                  checked={one === unit}
                  staysPut={false}
                  onPress={() => {
                    setChoosing(false);
                    onChange(one);
                  }}
                />
              ))}
            </ChipGroup>
          </View>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.xs },
  open: { paddingHorizontal: space.sm },
  button: { alignItems: 'center', paddingHorizontal: space.xs },
  choices: { paddingBottom: space.sm },
});
