// Output fails the test that caused it. A test that expects some replaces the method with `jest.spyOn`.
import { format } from 'node:util';

/** What libraries say of their own insides, which neither the app nor a test can prevent. */
const NOT_OURS = [
  // react-native-draggable-flatlist uses it.
  /^InteractionManager has been deprecated/,
  // A list draws its further rows from a timer of its own.
  /^An update to VirtualizedList inside a test was not wrapped in act/,
];

const printed: string[] = [];

for (const level of ['log', 'info', 'warn', 'error'] as const) {
  console[level] = (...parts) => {
    const text = format(...parts);
    if (!NOT_OURS.some((pattern) => pattern.test(text))) printed.push(new Error(text).stack);
  };
}

function expectSilence() {
  const output = printed.splice(0);
  if (output.length > 0) throw new Error(`Unexpected console output:\n\n${output.join('\n\n')}`);
}

afterEach(expectSilence);
afterAll(expectSilence);
