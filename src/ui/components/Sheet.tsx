import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, space, themedStyles } from '../theme';
import { AppText } from './AppText';
import { ButtonRow, GlyphButton } from './Button';
import { FieldScroller } from './FieldScroller';
import { ToastHost } from './ToastHost';

const SLIDE_MS = 200;

export interface SheetControl {
  isOpen: boolean;
  /** `then` runs once the sheet has gone: iOS drops a modal that opens while another closes. */
  close(then?: () => void): void;
  onGone(): void;
}

/** A sheet is open from when it is mounted. `onClosed` tells its owner to unmount it. */
export function useSheet(onClosed: () => void): SheetControl {
  const [isOpen, setOpen] = useState(true);
  const afterwards = useRef<(() => void) | undefined>(undefined);
  return {
    isOpen,
    close(then) {
      afterwards.current ??= then;
      Keyboard.dismiss();
      setOpen(false);
    },
    onGone() {
      onClosed();
      afterwards.current?.();
    },
  };
}

interface Props {
  control: SheetControl;
  title: string;
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  actions?: ReactNode;
  /** With typed text, a stray tap outside only puts the keyboard away. */
  hasTypedText?: boolean;
  /** While work goes on, nothing closes the sheet. */
  isBusy?: boolean;
  /** A dialog has a Cancel button of its own. */
  hasCloseButton?: boolean;
  /** Keeps one height, for content that a search narrows. */
  isTall?: boolean;
  /** The place to focus a field: autoFocus in a modal brings no keyboard on Android. */
  onShow?: () => void;
}

export function Sheet({ control, hasCloseButton = true, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const dismiss = (): void => (props.isBusy ? undefined : control.close());
  return (
    <Modal
      isVisible={control.isOpen}
      aria-label={props.title}
      onShow={props.onShow}
      onModalHide={control.onGone}
      onBackButtonPress={dismiss}
      // The library's own backdrop logs a React 19 error in a browser.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={props.hasTypedText ? Keyboard.dismiss : dismiss}
          style={styles.backdrop}
        />
      }
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropOpacity={1}
      backdropTransitionInTiming={SLIDE_MS}
      // Any longer and the backdrop flickers as it closes.
      backdropTransitionOutTiming={1}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      useNativeDriver={Platform.OS !== 'web'}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.room, { paddingTop: top + space.xl }]}
      >
        <View style={[styles.sheet, props.isTall && styles.tall, { paddingBottom: bottom }]}>
          <View style={styles.titleRow}>
            <AppText role="heading" size="heading" bold numberOfLines={3} style={styles.title}>
              {props.title}
            </AppText>
            {hasCloseButton ? (
              <GlyphButton
                glyph="✕"
                label={t('common.close')}
                testID="close-sheet"
                onPress={dismiss}
              />
            ) : null}
          </View>
          {props.header ? <View style={styles.header}>{props.header}</View> : null}
          <FieldScroller>{props.children}</FieldScroller>
          {props.actions ? (
            <View style={styles.actions}>
              <ButtonRow>{props.actions}</ButtonRow>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: palette.card,
  },
  tall: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', padding: space.xs, paddingBottom: 0 },
  title: { flex: 1, padding: space.md, paddingBottom: 0 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  actions: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
}));
