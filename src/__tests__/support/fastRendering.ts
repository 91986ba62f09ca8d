// Switches off work that React and its Jest preset do for each element, and that no test reads.
import { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE as reactInternals } from 'react';

// React takes a stack trace for each element, unless this count says that it has taken too many.
Object.defineProperty(reactInternals, 'recentlyCreatedOwnerStacks', { get: () => Infinity, set() {} });

// The preset's clock is a mock, which keeps a record of every call.
performance.now = Date.now;

// Each export is a getter that calls `require`, which is slow under Jest.
const reactNative = require('react-native');
for (const [name, { get, configurable }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value: unknown;
  if (get && configurable) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
