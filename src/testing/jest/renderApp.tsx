import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';

import { forgetInventory } from '@/startup/openInventory';
import { holds } from '@/ui/screenHold';
import { guardedSpot } from '@/ui/tapGuard';
import { currentToast } from '@/ui/toasts';

import { MemoryStorage } from '../memoryStorage';
import { partInput } from '../sampleData';
import { serveFrom } from './nativeSqlite';

/** Lets reads, writes, paints and animations finish. */
export async function settle(milliseconds = 400) {
  for (let step = 0; step < 4; step++) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 4));
  }
}

/** Starts the app with nothing in memory. */
export async function startProcess() {
  forgetInventory();
  currentToast.set(null);
  guardedSpot.set(null);
  holds.set([]);
  renderRouter('./app');
  await settle();
}

/** Starts the real app on the in-memory repository. `parts` is { name: quantity }, top first. */
export async function renderApp(parts = {}, beforeStart = async () => {}) {
  await AsyncStorage.clear();
  const storage = serveFrom(new MemoryStorage());
  const repository = storage.open();
  for (const [name, quantity] of Object.entries(parts).reverse()) {
    await repository.savePart(partInput(name, quantity));
  }
  await repository.readCatalog();
  await beforeStart(storage, repository);
  await startProcess();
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

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** Top to bottom. FlashList recycles rows, so the tree's own order says nothing. */
function inListOrder(testId) {
  const indexOf = (node) => node.props.layout?.y ?? indexOf(node.parent);
  return screen.queryAllByTestId(testId).sort((a, b) => indexOf(a) - indexOf(b));
}

export const texts = (testId) => inListOrder(testId).map(textOf);
export const names = () => texts('part-name');

export const row = (name) => within(inListOrder('part-row')[names().indexOf(name)]);
