/** A browser moves the focus to whatever is pressed, which would put the keyboard away. */
export const KEEP_FOCUS = { onMouseDown: (event: MouseEvent) => event.preventDefault() };
