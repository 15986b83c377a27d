import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import type { AccessibilityProps } from 'react-native';

const NUDGES = ['moveUp', 'moveDown', 'moveToTop'] as const;
export type Nudge = (typeof NUDGES)[number];

/** How long a press takes to lift a row. */
export const LIFT_DELAY_MS = 300;

export function nudgedIndex(from: number, nudge: Nudge): number {
  return { moveUp: from - 1, moveDown: from + 1, moveToTop: 0 }[nudge];
}

const actionsFor = memoize((t: TFunction) =>
  NUDGES.map((name) => ({ name, label: t(`common.${name}`) })),
);

/** Reordering for those who can't drag. */
export function moveActions(t: TFunction, onNudge: (nudge: Nudge) => void): AccessibilityProps {
  return {
    accessibilityActions: actionsFor(t),
    onAccessibilityAction({ nativeEvent }) {
      const nudge = NUDGES.find((name) => name === nativeEvent.actionName);
      if (nudge) onNudge(nudge);
    },
  };
}
