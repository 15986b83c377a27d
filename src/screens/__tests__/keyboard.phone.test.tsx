// Focus, the keyboard and leaving a form, on the phone's own code.
import { emitAppState } from '@/testing/jest/appState';
import { answerDiscard } from '@/testing/jest/discardQuestion';
import { press, renderApp, settle, type } from '@/testing/jest/renderApp';
import { partInput } from '@/testing/sampleData';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';
import { GestureDetector, NativeViewGestureHandler } from 'react-native-gesture-handler';
import { ScreenStackItem } from 'react-native-screens';

const isAndroid = Platform.OS === 'android';

afterEach(() => jest.clearAllMocks());

/** The test ids of the fields that were asked to take the focus. */
const focused = () => TextInput.prototype.focus.mock.contexts.map(({ props }) => props.testID);

function goBack() {
  if (isAndroid) return DeviceEventEmitter.emit('hardwareBackPress');
  // What the native stack reports of a swipe, by whether it was told to hold the screen.
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  report({ nativeEvent: { dismissCount: 1 } });
}

test("Android's back button and the iOS swipe ask before discarding", async () => {
  await renderApp();
  await press('add-part');
  await type('field-name', 'Pin');
  act(goBack);
  await settle();
  // iOS would never show one while it is undoing the swipe.
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(isAndroid ? 1 : 0);
  await answerDiscard('Keep editing');
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Pin');
  act(goBack);
  await settle();
  await answerDiscard('Discard');
  expect(screen).toHavePathname('/');
});

test('a low field is scrolled into view again once the keyboard has arrived', async () => {
  await renderApp();
  await press('add-part');
  View.prototype.measureLayout.mockImplementation((_, done) => done(0, 500, 300, 70));
  const scroller = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.tabIndex === 0);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent(screen.getByTestId('field-quantity'), 'focus');
  ScrollView.prototype.scrollTo.mockClear();
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 400 } }),
  );
  await settle();
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 278, animated: false });
});

test('in little room a field is never limited to less than its text needs', async () => {
  await renderApp();
  await press('add-part');
  const scroller = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.tabIndex === 0);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 80 } } });
  const limits = ['field-quantity', 'field-note'].map((id) => {
    fireEvent(screen.getByTestId(id), 'focus');
    return StyleSheet.flatten(screen.getByTestId(id).props.style).maxHeight;
  });
  expect(limits).toEqual([undefined, 72]);
});

test('a failed Save & next puts the keyboard away, as its name comes back', async () => {
  const { storage } = await renderApp();
  await press('add-part');
  await type('field-name', 'Pin');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  storage.failOn(/^INSERT INTO parts/);
  await press('form-save-next');
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Pin');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a tap on Quantity selects its text', async () => {
  await renderApp({ Pin: 12 });
  await press('part-name');
  await press('edit-part');
  fireEvent(screen.getByTestId('field-quantity'), 'focus');
  await settle();
  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 2);
});

test('Adjust puts an open keyboard away, and asks for it again once its window can have it', async () => {
  await renderApp({ Pin: 12 });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.press(screen.getByTestId('quantity'));
  expect(dismiss).toHaveBeenCalled();
  act(() => screen.UNSAFE_getByType(Modal).props.onShow?.());
  expect(focused()).toEqual(isAndroid ? [] : ['adjust-amount']);
  await settle();
  expect(focused()).toEqual(['adjust-amount']);
});

test('after "+ Add new…", the field takes the focus only when the menu has gone', async () => {
  await renderApp();
  await press('add-part');
  await press('field-color');
  fireEvent.press(screen.getByTestId('add-new-option'));
  await settle(100);
  expect(focused()).toEqual([]);
  if (isAndroid) emitAppState('focus');
  await settle(100);
  expect(focused()).toEqual(['option-label']);
});

test('Save & next during composition saves what is shown, and never rewrites the text before', async () => {
  const { repository } = await renderApp({ 丸カン: 1 });
  await press('add-part');
  const field = screen.getByTestId('field-name');
  for (const composing of ['ｍ', 'ま', 'まｒ', '丸', '丸ｋ', '丸か ']) {
    await type('field-name', composing);
    expect(screen.getByTestId('field-name')).toBe(field);
    expect(field).toHaveDisplayValue(composing, { normalizer: String });
  }
  await press('form-save-next');
  expect(field).toHaveDisplayValue('');
  expect((await repository.exportAll()).parts.map(({ name }) => name)).toEqual(['丸か', '丸カン']);
});

test('a screen reader hears the match count', async () => {
  await renderApp({ Pin: 1, Ring: 1 });
  await type('search', 'pin');
  let region = screen.getByTestId('match-count').parent;
  while (region.type !== 'View') region = region.parent;
  expect(region.props['aria-live']).toBe('polite');
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(spoken).toEqual(isAndroid ? [] : ['1 of 2 parts']);
});

test('the second half of a double tap is ignored, but not a tap elsewhere or on one +', async () => {
  await renderApp({ Pin: 10 });
  const tap = (testId, pageX, pageY) =>
    fireEvent.press(screen.getByTestId(testId), { nativeEvent: { pageX, pageY } });
  await press('quantity');
  tap('close-sheet', 350, 400);
  await settle(300);
  tap('plus', 340, 440);
  expect(screen.getByTestId('quantity')).toHaveTextContent('10');
  for (let count = 0; count < 2; count++) tap('plus', 350, 150);
  await settle();
  tap('plus', 350, 400);
  await settle();
  expect(screen.getByTestId('quantity')).toHaveTextContent('13');
});

/** Raises a keyboard of 300 px under a sheet or the screen, and gives the room that it is left. */
async function raiseKeyboard(place = -1) {
  const avoider = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(place);
  const host = () => avoider.findAll(({ type }) => type === 'View')[0];
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  fireEvent(host(), 'layout', { persist() {}, nativeEvent: { layout } });
  act(() =>
    DeviceEventEmitter.emit(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', {
      endCoordinates: { screenY: 500, height: 300 },
    }),
  );
  await settle();
  return { room: StyleSheet.flatten(host().props.style).paddingBottom, above: within(host()) };
}

const keepsTaps = (inside) =>
  inside
    .UNSAFE_getAllByType(ScrollView)
    .every(({ props }) => props.keyboardShouldPersistTaps === 'handled');

test('with the keyboard up, Adjust stands above it, and one tap chooses and one saves', async () => {
  await renderApp({ Pin: 12 });
  await press('quantity');
  await type('adjust-amount', '5');
  const { room, above } = await raiseKeyboard();
  expect([room, keepsTaps(above)]).toEqual([300, true]);
  await press(above.getByTestId('adjust-replenish'));
  await press(above.getByTestId('adjust-save'));
  expect(screen.getByTestId('quantity')).toHaveTextContent('17');
});

test('with the keyboard up, a drop-down stands above it, and one tap takes a match', async () => {
  await renderApp({}, async (_, repository) => {
    for (let size = 1; size <= 12; size++)
      await repository.createOption('size', { label: `${size}mm`, hex: null });
  });
  await press('add-part');
  await press('field-size');
  await type('option-search', '11');
  const { room, above } = await raiseKeyboard();
  expect([room, keepsTaps(above)]).toEqual([300, true]);
  await press(above.getByTestId('select-choice'));
  expect(screen.getByTestId('field-size')).toHaveTextContent(/11mm/);
});

test('no text counts on pointerEvents, which Android ignores there, and a toast takes its own taps', async () => {
  await renderApp({}, (_, repository) => repository.savePart(partInput('Pin', 12, { unit: 'g' })));
  await type('search', 'pin');
  await press('quantity');
  await type('adjust-amount', '5');
  await press('adjust-save');
  const eventsOf = ({ props }) =>
    props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents;
  expect(screen.UNSAFE_getAllByType(Text).filter(eventsOf)).toHaveLength(0);
  expect(eventsOf(screen.getByTestId('toast'))).toBe('auto');
});

test("the search's keyboard leaves the rows, Add and a failure in view, and Adjust's moves nothing", async () => {
  const { storage } = await renderApp({ Pin: 12 });
  fireEvent(screen.getByTestId('search'), 'focus');
  const { room, above } = await raiseKeyboard();
  storage.failAfter(0);
  await press(above.getByTestId('minus'));
  expect(room).toBe(300);
  expect(above.getByTestId('add-part')).toBeOnTheScreen();
  expect(above.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
  fireEvent(screen.getByTestId('search'), 'blur');
  await press('quantity');
  expect((await raiseKeyboard(0)).room).toBe(0);
});

test("Save & next moves the focus once Note is empty, and ignores Note's late autocorrection", async () => {
  await renderApp();
  await press('add-part');
  await type('field-name', 'Pin');
  await type('field-note', 'Top drawr');
  const note = screen.getByTestId('field-note');
  const atFocus = [];
  TextInput.prototype.focus.mockImplementationOnce(() => atFocus.push(note.props.value));
  await press('form-save-next');
  await type('field-note', 'Top drawer');
  expect([atFocus, note.props.value]).toEqual([[''], '']);
  fireEvent(note, 'focus');
  await type('field-note', 'Bench');
  expect(note).toHaveDisplayValue('Bench');
});

test('an iPhone corrects no search, name or label, and Android keeps its kana conversion', async () => {
  await renderApp({ Pin: 1 });
  const correction = (id) => screen.getByTestId(id).props.autoCorrect;
  const inSearch = correction('search');
  for (const button of ['add-part', 'field-size', 'add-new-option']) await press(button);
  expect([inSearch, correction('field-name'), correction('option-label')]).toEqual(
    Array(3).fill(isAndroid ? undefined : false),
  );
});

test("a touch on a label's handle holds the scroller back", async () => {
  await renderApp({}, (_, repository) =>
    repository.createOption('category', { label: 'Beads', hex: null }),
  );
  await press('tab-lists');
  const { config } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props.gesture;
  const { handlerTag } = screen.UNSAFE_getByType(NativeViewGestureHandler).instance;
  expect(handlerTag).toBeGreaterThan(0);
  expect(config.blocksHandlers).toEqual([handlerTag]);
});
