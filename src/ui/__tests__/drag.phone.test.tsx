// A drag on the real draggable-flatlist, Gesture Handler and Reanimated, fed a phone's events.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, ScrollView, StyleSheet, Text } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { applyMove, moveBetween } from '@/core/ordering';

import { ReorderableList } from '../list/ReorderableList';

const ROW = 94;
const [TOUCHES_DOWN, TOUCHES_UP] = [1, 3];
let order;

function List() {
  const [ids, setIds] = useState(() => Array.from({ length: 200 }, (_, index) => String(index)));
  const onMove = (id, to) =>
    setIds((order = applyMove(ids, moveBetween(ids, ids.indexOf(id), to))));
  const renderRow = (id, { lift, look }) => (
    <Text testID={look ?? `row-${id}`} onLongPress={lift}>
      {id}
    </Text>
  );
  return (
    <ReorderableList
      ids={ids}
      rowHeight={ROW}
      footerHeight={0}
      renderRow={renderRow}
      onMove={onMove}
    />
  );
}

async function wait(milliseconds) {
  for (let waited = 0; waited < milliseconds; waited += 50)
    await act(() => jest.advanceTimersByTimeAsync(50));
}

function emit(event) {
  const { handlerTag } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  const name = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  act(() => DeviceEventEmitter.emit(name, { handlerTag, ...event }));
  return wait(50);
}

async function lift(id) {
  await emit({ state: State.BEGAN, oldState: State.UNDETERMINED });
  await emit({ state: State.BEGAN, eventType: TOUCHES_DOWN });
  fireEvent(screen.getByTestId(`row-${id}`), 'longPress');
  await wait(100);
  let travel = 0;
  return {
    async moveTo(translationY) {
      if (travel === 0) await emit({ state: State.ACTIVE, oldState: State.BEGAN, translationY });
      await emit({ state: State.ACTIVE, translationY: (travel = translationY) });
    },
    async release() {
      if (travel !== 0)
        await emit({ state: State.END, oldState: State.ACTIVE, translationY: travel });
      await emit({ state: State.END, eventType: TOUCHES_UP });
      await wait(600);
    },
  };
}

const scrolled = () => ScrollView.prototype.scrollTo.mock.lastCall?.[0].y ?? 0;

beforeEach(async () => {
  jest.useFakeTimers();
  order = undefined;
  render(<List />);
  await wait(200);
  ScrollView.prototype.scrollTo.mockClear();
});

test('a row at the bottom edge goes up one place without scrolling, and no row stays out of line', async () => {
  const finger = await lift(6);
  await wait(1000);
  await finger.moveTo(-ROW);
  await finger.release();
  expect(scrolled()).toBe(0);
  expect(order.slice(3, 8)).toEqual(['3', '4', '6', '5', '7']);
  for (const row of screen.getAllByTestId(/^row-/)) {
    let cell = row.parent;
    while (cell.type !== 'View') cell = cell.parent;
    expect(StyleSheet.flatten(cell.props.style).top).toBe(order.indexOf(row.props.children) * ROW);
  }
});

test('a press with no movement reorders nothing, and the next one lifts', async () => {
  await (await lift(6)).release();
  expect(order).toBeUndefined();
  expect(screen.queryByTestId('lifted')).toBeNull();
  await lift(2);
  expect(screen.getByTestId('lifted')).toHaveTextContent('2');
});

test('a row held at the edge scrolls, and drops where it is shown', async () => {
  const finger = await lift(1);
  await finger.moveTo(ROW * 5);
  await wait(2500);
  await finger.moveTo(ROW * 2);
  const offset = scrolled();
  expect(offset).toBeGreaterThan(1000);
  await finger.release();
  expect(order.indexOf('1')).toBe(3 + Math.round(offset / ROW));
});
