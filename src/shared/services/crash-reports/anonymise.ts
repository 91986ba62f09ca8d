const STACK_FRAME = /^\s+at .*(:\d+:\d+|\(native)\)?$/;
const ERROR_CLASS = /^\w*(Error|Exception)$/;
const ERROR_CODE = /^E[A-Z_]+$/;

/**
 * Keeps only an error's class, code and call stack. The message is dropped, since it may quote the names of
 * weddings, tracks or files.
 */
export function anonymise(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const code = 'code' in error && ERROR_CODE.test(String(error.code)) ? ` ${error.code}` : '';
  const anonymous = new Error((ERROR_CLASS.test(error.name) ? error.name : 'Error') + code);
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter((line) => STACK_FRAME.test(line));
  anonymous.stack = [String(anonymous), ...frames].join('\n');
  return anonymous;
}
