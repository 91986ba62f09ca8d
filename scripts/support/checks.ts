import { spawn } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { TOOL_OPTIONS } from './run';

/** At least two workers. On two cores Jest would use only one. */
export const JEST_WORKERS = `--maxWorkers=${Math.max(2, availableParallelism() - 1)}`;

const failed: string[] = [];

/** Runs a tool and says whether it passed. Its output is held until it ends, so that checks can overlap. */
export async function check(name: string, tool: string, ...args: string[]): Promise<boolean> {
  console.log(`Started: ${name}`);
  const startedAt = Date.now();
  const child = spawn(tool, args, { ...TOOL_OPTIONS, stdio: ['ignore', 'pipe', 'pipe'] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => output.push(chunk));
  child.on('error', ({ message }) => output.push(Buffer.from(`Cannot run ${tool}: ${message}\n`)));
  const passed = (await new Promise((resolve) => child.on('close', resolve))) === 0;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`\n== ${name}: ${passed ? 'passed' : 'FAILED'} in ${seconds} s\n${Buffer.concat(output)}`);
  if (!passed) failed.push(name);
  return passed;
}

export function reportChecks(otherFailures: string[] = []): void {
  const failures = [...failed, ...otherFailures];
  console.log(failures.length > 0 ? `Failed: ${failures.join('; ')}.` : 'Every check that ran passed.');
  process.exitCode = failures.length > 0 ? 1 : 0;
}
