import {
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { cutMiddle } from '../fitText';
import { DISMISS_ON_DRAG } from '../keyboard';
import { useTextScale } from '../textScale';
import { cardStyle, corner, space, TARGET, themedStyles, TYPE } from '../theme';
import { AppText, Glyph, Overline, typeStyle } from './AppText';
import { Button } from './Button';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';

const SEARCH_FROM = 9;
const SWATCH = 24;
/** What a row spends on its padding, swatch and tick. */
const ROW_TRIM = 104;
/** Rows that stay in view above the chosen one. */
const ROWS_ABOVE = 2;
const MENU_HEIGHT = 0.66;

export interface Choice {
  value: string;
  label: string;
  hex?: string | null;
  /** Stands for "none". */
  isQuiet?: boolean;
}

interface Props {
  label: string;
  choices: readonly Choice[];
  chosen: Choice;
  onChange: (value: string) => void;
  /** Called with what had been typed into the search. */
  onAddNew: (searched: string) => void;
  narrow: (choices: readonly Choice[], search: string) => Choice[];
  /** Stands under the choices. */
  Footer: ComponentType<{ search: string; close: () => void }>;
  testID: string;
}

/** A drop-down whose menu rises from the bottom, with "+ Add new…" pinned over its choices. */
export function Select({ label, choices, chosen, testID, narrow, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useTextScale();
  const labelEms = (useWindowDimensions().width - ROW_TRIM) / (TYPE.body[0] * scale);
  const rowHeight = Math.max(TARGET, Math.ceil(TYPE.body[1] * scale) + space.lg);
  const dropdown = useRef<IDropdownRef>(null);
  const [search, setSearch] = useState('');
  // The library writes into its items.
  const items = useMemo(
    () => narrow(choices, search).map((choice) => ({ ...choice })),
    [choices, narrow, search],
  );
  const hasSwatches = useMemo(() => choices.some(({ hex }) => hex), [choices]);
  const chosenIndex = choices.findIndex(({ value }) => value === chosen.value);
  const close = (): void => dropdown.current?.close();

  const renderMenu = (list: ReactNode): ReactElement => (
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
      {list}
    </Sheet>
  );

  const renderItem = (choice: Choice, isChosen?: boolean): ReactElement => (
    <View style={[styles.item, isChosen && styles.chosenItem, { height: rowHeight }]}>
      {hasSwatches ? <Swatch hex={choice.hex} size={SWATCH} /> : null}
      <AppText
        bold={isChosen}
        tone={choice.isQuiet ? 'secondary' : 'text'}
        numberOfLines={1}
        style={styles.grow}
      >
        {cutMiddle(choice.label, labelEms)}
      </AppText>
      {isChosen ? <Glyph tone="link">✓</Glyph> : null}
    </View>
  );

  return (
    <View style={styles.frame}>
      <Overline aria-hidden>{label}</Overline>
      <Dropdown
        ref={dropdown}
        testID={testID}
        accessibilityLabel={`${label}: ${chosen.label}`}
        data={items}
        labelField="label"
        valueField="value"
        value={chosen.value}
        placeholder={chosen.label}
        onChange={(choice: Choice) => props.onChange(choice.value)}
        onBlur={() => setSearch('')}
        Touchable={Touchable}
        renderMenu={renderMenu}
        renderItem={renderItem}
        autoScroll={false}
        flatListProps={{
          accessibilityLabel: undefined,
          initialNumToRender: 12,
          initialScrollIndex:
            chosenIndex > ROWS_ABOVE * 2 && search === '' ? chosenIndex - ROWS_ABOVE : undefined,
          getItemLayout: (_, index) => ({ length: rowHeight, offset: rowHeight * index, index }),
          keyboardDismissMode: DISMISS_ON_DRAG,
          ListEmptyComponent: (
            <AppText tone="secondary" style={styles.nothing}>
              {t('common.nothingFound')}
            </AppText>
          ),
          ListFooterComponent: (
            <View style={styles.footer}>
              <props.Footer search={search} close={close} />
            </View>
          ),
        }}
        style={styles.box}
        selectedTextStyle={[styles.value, chosen.isQuiet && styles.quiet]}
        placeholderStyle={styles.value}
        renderLeftIcon={() => (
          <View style={[styles.lead, chosen.hex ? styles.beforeLabel : null]}>
            {chosen.hex ? <Swatch hex={chosen.hex} size={SWATCH} /> : null}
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
  lead: { justifyContent: 'center', paddingLeft: space.md },
  beforeLabel: { paddingRight: space.sm },
  value: { ...typeStyle('body'), color: palette.text, paddingVertical: space.sm },
  quiet: { color: palette.secondary },
  arrow: { paddingHorizontal: space.lg },
  addNew: { flexShrink: 1, maxWidth: '55%' },
  grow: { flex: 1 },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  chosenItem: { backgroundColor: palette.inset },
  nothing: { padding: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm },
}));
