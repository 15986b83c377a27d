import { DISMISS_ON_DRAG } from '../keyboard';

export const FIRST_DRAWN = 12;

/** What every FlashList in the app is given. */
export const LIST_PROPS = {
  // Left alone, it draws the first rows two at a time, with a layout for each pair.
  overrideProps: { initialDrawBatchSize: FIRST_DRAWN },
  drawDistance: 160,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: DISMISS_ON_DRAG,
} as const;
