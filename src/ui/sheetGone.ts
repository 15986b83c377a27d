import { AppState, Platform } from 'react-native';

const LONGEST_WAIT_MS = Platform.select({ android: 400, ios: 150, default: 0 });

/**
 * Resolves once a sheet that was just closed has left. Until then Android gives a field no
 * keyboard, iOS shows no other sheet, and a browser takes the focus back.
 */
export function sheetGone(): Promise<void> {
  return new Promise((resolve) => {
    const windowFocus = Platform.OS === 'android' ? AppState.addEventListener('focus', done) : null;
    requestAnimationFrame(() => setTimeout(done, LONGEST_WAIT_MS));
    function done(): void {
      windowFocus?.remove();
      resolve();
    }
  });
}
