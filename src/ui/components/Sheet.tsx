import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { admitPress } from '../tapGuard';
import { corner, space, themedStyles } from '../theme';
import { AppText } from './AppText';
import { ButtonRow, GlyphButton } from './Button';
import { FieldScroller } from './FieldScroller';
import { HoldCover } from './ScreenHold';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

const SLIDE_MS = 200;

interface Props {
  title: string;
  /** Unmounts the sheet. It leaves at once, so it can't take a tap that was meant for the screen. */
  onClose: () => void;
  children: ReactNode;
  /** Stands between the title and ✕. Null takes ✕ away, for a dialog with its own Cancel. */
  corner?: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  actions?: ReactNode;
  /** With typed text, a stray tap outside only puts the keyboard away. */
  hasTypedText?: boolean;
  /** While work goes on, nothing closes the sheet. */
  isBusy?: boolean;
  /** A share of the screen's height to keep, for content that changes while it is used. */
  height?: number;
  /** The children scroll by themselves. */
  isList?: boolean;
  /** Called as soon as a field can take the focus and bring the keyboard. */
  onReady?: () => void;
}

export function Sheet({ onReady, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const dismiss = (): void => (props.isBusy ? undefined : props.onClose());
  const height = props.height && frame.height * props.height;

  // A KeyboardAvoidingView takes no notice of a keyboard that was up before it.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return Keyboard.dismiss;
  }, []);

  return (
    <Modal
      isVisible
      aria-label={props.title}
      // On Android the sheet's window can't take the keyboard until after onShow.
      {...(Platform.OS === 'android' ? onReady && { onModalShow: onReady } : { onShow: onReady })}
      onBackButtonPress={dismiss}
      // The library's own backdrop logs a React 19 error in a browser.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) =>
            admitPress(event) && (props.hasTypedText ? Keyboard.dismiss() : dismiss())
          }
          style={styles.backdrop}
        />
      }
      animationInTiming={SLIDE_MS}
      backdropOpacity={1}
      backdropTransitionInTiming={SLIDE_MS}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      useNativeDriver={Platform.OS !== 'web'}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.room, { paddingTop: top + space.lg }]}
      >
        <View
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { height, paddingBottom: bottom }]}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" size="heading" bold style={styles.title}>
              {props.title}
            </AppText>
            {props.corner}
            {props.corner === null ? null : (
              <GlyphButton
                glyph="✕"
                label={t('common.close')}
                testID="close-sheet"
                onPress={dismiss}
              />
            )}
          </View>
          {props.header ? <View style={styles.header}>{props.header}</View> : null}
          {props.isList ? (
            <View style={styles.list}>{props.children}</View>
          ) : (
            <FieldScroller isCompact>{props.children}</FieldScroller>
          )}
          <ToastHost isInSheet />
          {props.actions ? (
            <View style={styles.actions}>
              <ButtonRow>{props.actions}</ButtonRow>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <HoldCover />
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: palette.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingTop: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { flex: 1 },
  actions: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
}));
