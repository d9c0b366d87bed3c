import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

const OUTPUT_TIMEOUT_MS = 45_000;

/** Runs `scriptPath`, relative to server/, until it exits or the current test ends. */
export function startProcess(scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
    });
  }
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });

  async function waitForOutput(pattern) {
    await expect.poll(() => output, { timeout: OUTPUT_TIMEOUT_MS }).toMatch(pattern);
    return output.match(pattern);
  }

  return { waitForOutput, waitForExit: () => result, sendSignal: (signal) => child.kill(signal) };
}
