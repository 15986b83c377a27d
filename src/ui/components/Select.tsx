import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { cardStyle, corner, space, themedStyles } from '../theme';
import { AppText, Glyph, typeStyle } from './AppText';
import { Button } from './Button';
import { CHOICE_SWATCH, ChoiceList, type Choice } from './ChoiceList';
import { FieldLabel } from './FieldLabel';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';

const SEARCH_FROM = 9;
const MENU_HEIGHT = 0.66;

interface Props {
  label: string;
  choices: Choice[];
  chosen: Choice;
  /** Says that the value is there without having been chosen. */
  remark?: string;
  onChange: (value: string) => void;
  /** Called with what had been typed into the search. */
  onAddNew: (searched: string) => void;
  narrow: (choices: readonly Choice[], search: string) => Choice[];
  /** Stands under the choices. */
  renderFooter: (search: string, close: () => void) => ReactNode;
  testID: string;
}

/** A drop-down whose menu rises from the bottom, with "+ Add new…" pinned over its choices. */
export function Select({
  label,
  choices,
  chosen,
  testID,
  narrow,
  remark,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dropdown = useRef<IDropdownRef>(null);
  const [search, setSearch] = useState('');
  const close = (): void => dropdown.current?.close();

  const renderMenu = (select: (choice: Choice) => void): ReactElement => (
    <Sheet
      title={label}
      onClose={close}
      height={MENU_HEIGHT}
      isList
      corner={
        <View style={styles.addNew}>
          <Button
            kind="plain"
            label={t('form.addNew')}
            testID="add-new-option"
            onPress={() => {
              close();
              props.onAddNew(search);
            }}
          />
        </View>
      }
      header={
        choices.length >= SEARCH_FROM && (
          <SearchField
            label={t('common.search')}
            testID="option-search"
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      <ChoiceList
        // Each search starts at its first match.
        key={search}
        choices={narrow(choices, search)}
        chosen={chosen.value}
        showsChosen={search === ''}
        hasSwatches={choices.some(({ hex }) => hex)}
        footer={props.renderFooter(search, close)}
        onSelect={select}
      />
    </Sheet>
  );

  return (
    <View style={styles.frame}>
      <FieldLabel
        text={label}
        remark={
          remark && (
            <AppText aria-hidden size="caption" tone="secondary">
              {remark}
            </AppText>
          )
        }
      />
      <Dropdown
        ref={dropdown}
        testID={testID}
        accessibilityLabel={[`${label}: ${chosen.label}`, remark].filter(Boolean).join(', ')}
        data={choices}
        labelField="label"
        valueField="value"
        value={chosen.value}
        placeholder={chosen.label}
        onChange={(choice: Choice) => props.onChange(choice.value)}
        onBlur={() => setSearch('')}
        Touchable={Touchable}
        renderMenu={renderMenu}
        style={[styles.box, remark !== undefined && styles.unchosen]}
        selectedTextStyle={[styles.value, chosen.isQuiet && styles.quiet]}
        placeholderStyle={styles.value}
        renderLeftIcon={() => (
          <View style={[styles.lead, chosen.hex ? styles.beforeLabel : null]}>
            {chosen.hex ? <Swatch hex={chosen.hex} size={CHOICE_SWATCH} /> : null}
          </View>
        )}
        renderRightIcon={() => (
          <Glyph tone="secondary" style={styles.arrow}>
            ▾
          </Glyph>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: space.xs },
  box: cardStyle(palette, corner.md),
  unchosen: {
    borderStyle: 'dashed',
    borderColor: palette.secondary,
    backgroundColor: palette.page,
  },
  lead: { justifyContent: 'center', paddingLeft: space.md },
  beforeLabel: { paddingRight: space.sm },
  value: { ...typeStyle('body'), color: palette.text, paddingVertical: space.sm },
  quiet: { color: palette.secondary },
  arrow: { paddingHorizontal: space.lg },
  addNew: { flexShrink: 1, maxWidth: '55%' },
}));
