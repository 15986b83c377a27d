import { Platform } from 'react-native';

/** Scrolling a list puts the keyboard away. A browser would do so on the app's own scrolls too. */
export const DISMISS_ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';

/** iOS would rewrite makers' names. On Android, turning that off can stop kana conversion. */
export const AS_TYPED = {
  autoComplete: 'off',
  spellCheck: false,
  autoCorrect: Platform.OS === 'android' ? undefined : false,
} as const;
