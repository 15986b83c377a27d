import { act, screen } from 'expo-router/testing-library';
import { Alert, Platform } from 'react-native';

import { press, settle } from './renderApp';

const alert = jest.spyOn(Alert, 'alert');

/** On an iPhone it is the system's alert, and elsewhere a sheet. */
export function isAskedToDiscard() {
  return Platform.OS === 'ios'
    ? alert.mock.lastCall?.[0] === 'Discard changes?'
    : screen.queryByText('Discard changes?') !== null;
}

export async function answerDiscard(answer) {
  expect(isAskedToDiscard()).toBe(true);
  if (Platform.OS !== 'ios') return press(screen.getByText(answer));
  const { onPress } = alert.mock.lastCall[2].find(({ text }) => text === answer);
  alert.mockClear();
  act(() => onPress?.());
  await settle();
}
