// A drag on the real draggable-flatlist, Gesture Handler and Reanimated, fed a phone's events.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { useEffect, useState } from 'react';
import { DeviceEventEmitter, ScrollView, StyleSheet, Text } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { applyMove, moveBetween } from '@/core/ordering';
import { emitAppState } from '@/testing/jest/appState';

import { ReorderableList } from '../list/ReorderableList';

const ROW = 94;
const FIRST_ORDER = Array.from({ length: 200 }, (_, index) => String(index));
let order, setOrder;

function List({ onRender }) {
  const [ids, setIds] = useState(FIRST_ORDER);
  useEffect(() => onRender(ids, setIds), [onRender, ids]);
  const onMove = (id, to) => setIds(applyMove(ids, moveBetween(ids, ids.indexOf(id), to)));
  const renderRow = (id, { onLift, isLifted }) => (
    <Text testID={isLifted ? 'lifted' : `row-${id}`} onLongPress={() => onLift(id)}>
      {id}
    </Text>
  );
  return <ReorderableList ids={ids} footerHeight={0} renderRow={renderRow} onMove={onMove} />;
}

async function wait(milliseconds) {
  for (let waited = 0; waited < milliseconds; waited += 50)
    await act(() => jest.advanceTimersByTimeAsync(50));
}

const pan = () => screen.UNSAFE_getByType(GestureDetector).props.gesture;

function emit({ travel = 0, ...event }) {
  const name = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  act(() =>
    DeviceEventEmitter.emit(name, {
      handlerTag: pan().handlerTag,
      absoluteY: 300 + travel,
      ...event,
    }),
  );
  return wait(50);
}

async function touch() {
  await emit({ state: State.BEGAN, oldState: State.UNDETERMINED });
  let [oldState, travel] = [State.BEGAN, 0];
  return {
    async moveTo(to) {
      travel = to;
      if (oldState === State.BEGAN) await emit({ state: State.ACTIVE, oldState, travel });
      await emit({ state: (oldState = State.ACTIVE), travel });
    },
    release: () =>
      emit({ state: oldState === State.ACTIVE ? State.END : State.FAILED, oldState, travel }),
    cancel: () => emit({ state: State.CANCELLED, oldState, travel }),
  };
}

const longPress = (id) => fireEvent(screen.getByTestId(`row-${id}`), 'longPress');

async function lift(id) {
  const finger = await touch();
  longPress(id);
  await wait(100);
  return finger;
}

const scrolled = () => ScrollView.prototype.scrollTo.mock.lastCall?.[0].y ?? 0;
const lifted = () => screen.queryByTestId('lifted')?.props.children;
const canScroll = () => screen.UNSAFE_getByType(ScrollView).props.scrollEnabled;

async function start() {
  render(<List onRender={(...state) => void ([order, setOrder] = state)} />);
  await wait(200);
  ScrollView.prototype.scrollTo.mockClear();
}

beforeEach(() => {
  jest.useFakeTimers();
  return start();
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
  expect(order).toBe(FIRST_ORDER);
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

test('the pan waits for a vertical move, so that Android leaves a slanted swipe to the scroll', () => {
  expect(pan().config).toMatchObject({ activeOffsetYStart: -16, activeOffsetYEnd: 16 });
});

test('whatever the events, a drag ends with its touch, and only a finished one reorders', async () => {
  const event = (...kinds) =>
    fc.record({
      kind: fc.constantFrom(...kinds),
      // Rows 2 to 3, moved by up to a row, stay clear of the edges.
      place: fc.integer({ min: 2, max: 3 }),
      rows: fc.integer({ min: -1, max: 1 }),
    });
  const during = event('press', 'press', 'move', 'move', 'move', 'newRows', 'background');
  const touches = fc
    .tuple(
      event('down'),
      fc.array(during, { maxLength: 5 }),
      event('release', 'release', 'cancel'),
      event('press', 'down'),
    )
    .map((events) => events.flat());
  const seen = { drops: 0, interruptions: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(touches, { minLength: 4, maxLength: 8 }), async (events) => {
      screen.unmount();
      await start();
      let [finger, held, travel, expected] = [undefined, undefined, 0, FIRST_ORDER];
      for (const { kind, place, rows } of [...events.flat(), { kind: 'release' }]) {
        if (kind === 'down' && !finger) {
          [finger, travel] = [await touch(), 0];
        } else if (kind === 'press') {
          // Also after its touch has gone, as a late timer reports it.
          longPress(expected[place]);
          if (finger) held ??= expected[place];
        } else if (kind === 'move') {
          await finger?.moveTo((travel = rows) * ROW + 5);
        } else if (kind === 'release') {
          await finger?.release();
          const from = expected.indexOf(held);
          if (held && travel !== 0) {
            expected = expected.toSpliced(from, 1).toSpliced(from + travel, 0, held);
            seen.drops++;
          }
          finger = held = undefined;
        } else if (kind !== 'down') {
          if (kind === 'cancel') finger = void (await finger?.cancel());
          if (kind === 'newRows') act(() => setOrder([...expected]));
          if (kind === 'background') emitAppState('change', 'background');
          if (held) seen.interruptions++;
          held = undefined;
        }
        expect([lifted(), canScroll(), order]).toEqual([held, !held, expected]);
      }
    }),
    { seed: 20270106, numRuns: 25 },
  );
  expect(Math.min(seen.drops, seen.interruptions)).toBeGreaterThan(10);
});
