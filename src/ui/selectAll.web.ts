/** react-native-web's selectTextOnFocus waits for a timer, which a quick keystroke can beat. */
export function selectAll(input: HTMLInputElement): void {
  input.select();
}
