import type { TextInput } from 'react-native';

/** iOS selects on a `focus()` call only, and a tap places its caret after the focus event. */
export function selectAll(input: TextInput, text: string): void {
  requestAnimationFrame(() => input.setSelection(0, text.length));
}
