import { announce } from './announce';
import { signal } from './signal';

export interface Toast {
  /** What the message is about, on a line above it. */
  title?: string;
  message: string;
  /** Quiet text under the message. */
  footnote?: string;
  tone?: 'warning' | 'danger';
  onUndo?: () => void;
  /** Raised by a screen as it leaves. */
  isForNextScreen?: boolean;
}

const VISIBLE_MS = { plain: 3500, toRead: 7000 };

export const currentToast = signal<Toast | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  const visibleMs = toast.tone || toast.onUndo ? VISIBLE_MS.toRead : VISIBLE_MS.plain;
  timer = setTimeout(() => currentToast.set(null), visibleMs);
  currentToast.set(toast);
  announce([toast.title, toast.message, toast.footnote].filter(Boolean).join('\n'));
}

/** Adds a line to the toast that is showing, or shows it alone. */
export function addWarning(line: string): void {
  const shown = currentToast.get();
  const message = shown ? `${shown.message}\n${line}` : line;
  showToast({ ...shown, message, tone: 'warning' });
}

/** The next write outdates a toast's numbers, and its Undo would be taken for that write's. */
export function withdrawNews(): void {
  if (!shownFailure()) currentToast.set(null);
}

/** An Undo that doesn't ask may be offered only while it is plain what it would take back. */
export function leaveScreen(): void {
  const shown = currentToast.get();
  if (shown?.isForNextScreen) currentToast.set({ ...shown, isForNextScreen: false });
  else if (shown?.onUndo) currentToast.set(null);
}

export function shownFailure(): Toast | null {
  return currentToast.get()?.tone === 'danger' ? currentToast.get() : null;
}

/** Does nothing if another toast has taken its place. */
export function dismissToast(toast: Toast | null): void {
  if (toast && toast === currentToast.get()) currentToast.set(null);
}
