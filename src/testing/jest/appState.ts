import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells everything that still listens, as the phone does. */
export function emitAppState(type, state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([event], index) => event === type && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => listening.forEach(([, listener]) => listener(state)));
}
