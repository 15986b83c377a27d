import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';

import { resetStorage } from '@/services/storage';

import { MemoryStorage } from '../memoryStorage';
import { partInput } from '../sampleData';

let mockStorage;
jest.mock('@/db/expoConnection', () => ({ connect: () => mockStorage.connect() }));

/** Lets reads, writes, paints and animations finish. */
export async function settle(milliseconds = 400) {
  for (let step = 0; step < 4; step++) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 4));
  }
}

/** Starts the real app on the in-memory repository. `parts` is { name: quantity }, top first. */
export async function renderApp(parts = {}, beforeStart = async () => {}) {
  await resetStorage();
  await AsyncStorage.clear();
  const storage = (mockStorage = new MemoryStorage());
  const repository = await storage.open();
  for (const [name, quantity] of Object.entries(parts).reverse()) {
    await repository.savePart(partInput(name, quantity));
  }
  await beforeStart(storage, repository);
  renderRouter('./app');
  await settle();
  return { storage, repository };
}

export async function press(target) {
  fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
  await settle();
}

export async function type(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await settle();
}

export const names = () => screen.queryAllByTestId('part-name').map((name) => name.props.children);

export const row = (name) => within(screen.getAllByTestId('part-row')[names().indexOf(name)]);
