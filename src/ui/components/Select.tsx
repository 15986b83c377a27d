import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DISMISS_ON_DRAG } from '../keyboard';
import { cardStyle, corner, space, TARGET, themedStyles, usePalette } from '../theme';
import { AppText, Glyph, Overline, typeStyle } from './AppText';
import { Button } from './Button';
import { SearchField } from './SearchField';
import { Swatch } from './Swatch';

const SEARCH_FROM = 9;

export interface Choice {
  value: string;
  label: string;
  hex?: string | null;
}

interface Props {
  label: string;
  choices: readonly Choice[];
  value: string;
  onChange: (value: string) => void;
  /** Called with what had been typed into the search. */
  onAddNew: (searched: string) => void;
  matches: (search: string, label: string) => boolean;
  testID: string;
}

/** A drop-down whose "+ Add new…" stays pinned over its choices, however many there are. */
export function Select({ label, choices, value, testID, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const dropdown = useRef<IDropdownRef>(null);
  const [search, setSearch] = useState('');
  // The library writes into its items.
  const items = useMemo(
    () => choices.map((choice) => ({ ...choice, testID: 'select-choice' })),
    [choices],
  );
  const chosen = choices.find((choice) => choice.value === value);

  const renderHeader = (onSearch: (text: string) => void): ReactElement => (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Overline role="heading" style={styles.grow}>
          {label}
        </Overline>
        <View>
          <Button
            kind="plain"
            label={t('form.addNew')}
            testID="add-new-option"
            onPress={() => {
              onSearch('');
              dropdown.current?.close();
              props.onAddNew(search);
            }}
          />
        </View>
      </View>
      {choices.length >= SEARCH_FROM ? (
        <SearchField
          label={t('common.search')}
          testID="option-search"
          value={search}
          onChangeText={onSearch}
        />
      ) : null}
    </View>
  );

  return (
    <View style={styles.frame}>
      <Overline aria-hidden>{label}</Overline>
      <Dropdown
        ref={dropdown}
        testID={testID}
        accessibilityLabel={`${label}: ${chosen?.label}`}
        data={items}
        labelField="label"
        valueField="value"
        value={value}
        placeholder={chosen?.label}
        onChange={(choice: Choice) => props.onChange(choice.value)}
        onFocus={Keyboard.dismiss}
        // The default mode misplaces the list on edge-to-edge Android.
        mode="modal"
        dropdownPosition="bottom"
        inverted={false}
        autoScroll={false}
        search
        searchQuery={props.matches}
        onChangeText={setSearch}
        renderInputSearch={renderHeader}
        flatListProps={{
          accessibilityLabel: undefined,
          initialNumToRender: 12,
          keyboardDismissMode: DISMISS_ON_DRAG,
        }}
        itemTestIDField="testID"
        backgroundColor={palette.scrim}
        activeColor={palette.inset}
        style={styles.box}
        // At the top of the screen, so that the keyboard leaves its search and matches in view.
        containerStyle={[styles.menu, { top: top + space.xl, maxHeight: height * 0.75 }]}
        selectedTextStyle={styles.value}
        placeholderStyle={styles.value}
        renderLeftIcon={() => (
          <View style={[styles.lead, chosen?.hex ? styles.beforeLabel : null]}>
            {chosen?.hex ? <Swatch hex={chosen.hex} size={24} /> : null}
          </View>
        )}
        renderRightIcon={() => (
          <Glyph tone="secondary" style={styles.arrow}>
            ▾
          </Glyph>
        )}
        renderItem={(choice: Choice, isChosen) => (
          <View style={styles.item}>
            {choice.hex ? <Swatch hex={choice.hex} size={24} /> : null}
            <AppText bold={isChosen} style={styles.grow}>
              {choice.label}
            </AppText>
            {isChosen ? <Glyph tone="link">✓</Glyph> : null}
          </View>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: space.xs },
  box: cardStyle(palette, corner.md),
  lead: { minHeight: TARGET, justifyContent: 'center', paddingLeft: space.md },
  beforeLabel: { paddingRight: space.sm },
  value: { ...typeStyle('body'), color: palette.text, paddingVertical: space.sm },
  arrow: { paddingHorizontal: space.lg },
  menu: { ...cardStyle(palette), position: 'absolute', overflow: 'hidden' },
  header: { padding: space.sm, paddingTop: 0, borderBottomWidth: 1, borderColor: palette.border },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.sm },
  grow: { flex: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
