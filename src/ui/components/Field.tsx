import { useCallback, useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { announce } from '../announce';
import { selectAll } from '../selectAll';
import { useTextScale } from '../textScale';
import { cardStyle, corner, space, TARGET, themedStyles, TYPE, usePalette } from '../theme';
import { AppText, typeStyle } from './AppText';
import { FieldLabel } from './FieldLabel';
import { KeepInViewContext } from './FieldScroller';

/** One line of text that wraps. Return submits; the browser knows that by the older name. */
const WRAPPING = {
  multiline: true,
  submitBehavior: 'submit',
  ...(Platform.OS === 'web' && { blurOnSubmit: true, rows: 1 }),
} as const;

const LINES_HEIGHT = TARGET * 1.5;

export type FieldHandle = Pick<TextInput, 'focus' | 'isFocused'>;

interface Props extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  remark?: ReactNode;
  error?: string;
  isRequired?: boolean;
  /** Grows, so that a long line can be read whole. */
  wraps?: boolean;
  /** These stand on the input's left and right. */
  before?: ReactNode;
  beside?: ReactNode;
  /** Shown under the field while it has no error. */
  children?: ReactNode;
  /** Keeps a line for the children or the error, so that nothing below moves as they change. */
  keepsRoom?: boolean;
  ref?: Ref<FieldHandle>;
}

export function Field(props: Props): ReactElement {
  const { label, error, isRequired, wraps, beside, children, keepsRoom, ref, ...rest } = props;
  const { selectTextOnFocus, remark, before, ...inputProps } = rest;
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const keepInView = useContext(KeepInViewContext);
  const [isFocused, setFocused] = useState(false);
  const [room, setRoom] = useState(Infinity);
  const reveal = useCallback(() => {
    if (frame.current) keepInView({ frame: frame.current, fitIn: setRoom });
  }, [keepInView]);
  // While it is typed in, long text scrolls inside, so that its line and its error stay in view.
  const labelAndError = (TYPE.caption[1] + TYPE.detail[1] * 2) * useTextScale() + space.sm;
  // Unlike a browser, a phone lets a maximum win over a minimum.
  const maxHeight =
    isFocused && (wraps || props.multiline) && room < Infinity
      ? Math.max(LINES_HEIGHT, room - labelAndError)
      : undefined;

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        input.current?.focus();
        // It may have had the focus already, and been scrolled away.
        reveal();
      },
      isFocused: () => input.current?.isFocused() ?? false,
    }),
    [reveal],
  );

  useEffect(() => {
    if (!isFocused) return;
    reveal();
    return () => keepInView(null);
  }, [isFocused, reveal, keepInView]);

  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  const below =
    error === undefined ? (
      children
    ) : (
      <AppText size="detail" tone="danger">
        {error}
      </AppText>
    );

  return (
    <View ref={frame} onLayout={() => isFocused && reveal()} style={styles.frame}>
      <FieldLabel text={isRequired ? `${label} *` : label} remark={remark} />
      <View style={styles.line}>
        {before}
        <TextInput
          {...inputProps}
          {...(wraps && WRAPPING)}
          ref={input}
          aria-label={isRequired ? t('common.required', { label }) : label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? props.accessibilityHint}
          placeholderTextColor={usePalette().secondary}
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
          onFocus={(event) => {
            props.onFocus?.(event);
            if (selectTextOnFocus && input.current) selectAll(input.current, props.value ?? '');
            setFocused(true);
          }}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { maxHeight },
            props.readOnly && styles.closed,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
        />
        {beside}
      </View>
      {keepsRoom ? <View style={styles.room}>{below}</View> : below}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  input: {
    ...cardStyle(palette, corner.md),
    flex: 1,
    minWidth: TARGET * 2,
    fontSize: typeStyle('body').fontSize,
    color: palette.text,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingTop: space.md + 1,
    paddingBottom: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: LINES_HEIGHT, textAlignVertical: 'top' },
  closed: { backgroundColor: palette.inset },
  focused: { borderColor: palette.action, outlineColor: palette.action, outlineWidth: 1 },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  room: {
    minHeight: TARGET,
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
}));
