/** Sends an error that is already anonymous, grouped under `area`. */
export type CrashLog = (error: Error, area: string) => void;
