let guard: { address: string; onBack: () => void } | null = null;

// Added on load, to come before the router's own listener.
window.addEventListener('popstate', (event) => {
  if (!guard) return;
  event.stopImmediatePropagation();
  if (location.pathname === guard.address) guard.onBack();
  else history.forward();
});

/** The router asks no guard about the browser's Back, so this undoes it and calls `onBack`. */
export function interceptBrowserBack(onBack: () => void): () => void {
  guard = { address: location.pathname, onBack };
  return () => void (guard = null);
}
