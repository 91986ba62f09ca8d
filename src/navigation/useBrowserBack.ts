/** On a phone, React Navigation answers the system's Back by itself. */
export function useBrowserBack(): void {}
