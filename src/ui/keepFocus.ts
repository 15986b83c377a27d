/** Props for a view whose tap must leave the keyboard up. A phone's scroll views see to that. */
export const KEEP_FOCUS = {};
