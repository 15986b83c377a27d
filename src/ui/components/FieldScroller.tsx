import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../theme';

export interface FocusedField {
  frame: View;
  /** Is told the height that is in view, which it must not outgrow. */
  fitIn(room: number): void;
}

/** A field calls this when it has the focus, and with null when it loses it. */
export const KeepInViewContext = createContext<(field: FocusedField | null) => void>(
  () => undefined,
);

interface Props {
  children: ReactNode;
  /** For a sheet, which has little height to spare. */
  isCompact?: boolean;
}

/** Keeps the focused field and its message in view as the keyboard takes the room. */
export function FieldScroller({ children, isCompact }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<FocusedField | null>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((field: FocusedField | null) => {
    focused.current = field;
    if (!field || !content.current || viewport.current.height === 0) return;
    field.fitIn(viewport.current.height - space.sm * 2);
    field.frame.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: room } = viewport.current;
      const target = Math.min(y - space.sm, Math.max(top, y + height + space.sm - room));
      if (target !== top) scroller.current?.scrollTo({ y: Math.max(0, target), animated: false });
    });
  }, []);

  useEffect(() => {
    // While the keyboard slides in, iOS cuts a scroll short at the old bounds.
    const shown = Keyboard.addListener('keyboardDidShow', () => keepInView(focused.current));
    return () => shown.remove();
  }, [keepInView]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => (viewport.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        keepInView(focused.current);
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, isCompact && styles.compact]}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.lg },
  compact: { paddingTop: space.xs, paddingBottom: space.sm, gap: space.md },
});
