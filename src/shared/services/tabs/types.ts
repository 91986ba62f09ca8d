/** The other browser tabs that have this app open on the same storage. A phone has none. */
export interface Tabs {
  /** Tells the other tabs that a stored key has changed. */
  announce: (key: string) => void;
  /** Hears of the keys that other tabs change. Returns the function that stops listening. */
  listen: (listener: (key: string) => void) => () => void;
  /** Whether no other tab is open. Null where the browser cannot tell. */
  isAlone: () => Promise<boolean | null>;
  /** Runs `work` once no other tab holds the lock of that name. */
  withLock: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  /** Has the browser ask before this tab is closed. Returns the function that ends that. */
  askBeforeClosing: () => () => void;
}
