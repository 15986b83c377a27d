/** A phone's back button and swipe reach the router's own guard. */
export function interceptBrowserBack(_onBack: () => void): () => void {
  return () => {};
}
