/** The other browser tabs that have this app open on the same storage. A phone has none. */
export interface Tabs {
  /** Tells the other tabs that a stored key has changed. */
  announce: (key: string) => void;
  /** Hears of the keys that other tabs change. Returns the function that stops listening. */
  listen: (listener: (key: string) => void) => () => void;
  /** True only when it is certain that no other tab is open. */
  isAlone: () => Promise<boolean>;
  /** Has the browser ask before this tab is closed. Returns the function that ends that. */
  askBeforeClosing: () => () => void;
}
