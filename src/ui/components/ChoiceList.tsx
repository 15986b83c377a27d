import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIST_PROPS } from '../list/listProps';
import { scrollToRow } from '../list/scrollToRow';
import { space, themedStyles } from '../theme';
import { AppText, Glyph } from './AppText';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';

export const CHOICE_SWATCH = 24;
/** These are in view as the list opens, even on a small phone. */
const FIRST_ROWS = 5;

export interface Choice {
  value: string;
  label: string;
  hex?: string | null;
  /** Stands for "none". */
  isQuiet?: boolean;
}

interface Props {
  choices: readonly Choice[];
  chosen: string;
  /** Opens at the chosen one, and not at the top. */
  showsChosen: boolean;
  hasSwatches: boolean;
  footer: ReactNode;
  onSelect: (choice: Choice) => void;
}

/** The menu of a drop-down. */
export function ChoiceList({ choices, chosen, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlashListRef<Choice>>(null);

  function showChosen(): void {
    const index = choices.findIndex(({ value }) => value === chosen);
    if (props.showsChosen && index >= FIRST_ROWS) scrollToRow(list.current, index);
  }

  function renderChoice({ item }: { item: Choice }): ReactElement {
    const isChosen = item.value === chosen;
    return (
      <Touchable
        testID="select-choice"
        role="radio"
        aria-label={item.label}
        aria-checked={isChosen}
        onPress={() => props.onSelect(item)}
        style={[styles.choice, isChosen && styles.chosen]}
      >
        {props.hasSwatches ? <Swatch hex={item.hex} size={CHOICE_SWATCH} /> : null}
        <AppText bold={isChosen} tone={item.isQuiet ? 'secondary' : 'text'} style={styles.label}>
          {item.label}
        </AppText>
        {isChosen ? <Glyph tone="link">✓</Glyph> : null}
      </Touchable>
    );
  }

  return (
    <FlashList
      {...LIST_PROPS}
      ref={list}
      data={choices}
      keyExtractor={({ value }) => value}
      renderItem={renderChoice}
      onLoad={showChosen}
      ListEmptyComponent={
        <AppText tone="secondary" style={styles.nothing}>
          {t('common.nothingFound')}
        </AppText>
      }
      ListFooterComponent={<View style={styles.footer}>{props.footer}</View>}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: palette.inset },
  label: { flex: 1 },
  nothing: { padding: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm },
}));
