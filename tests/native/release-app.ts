import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, Script } from 'node:vm';

import { buildSync } from 'esbuild';

import type * as Device from './device';

const ROOT = join(__dirname, '../..');

const expo = (...args: string[]) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      JEST_WORKER_ID: undefined,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** As Xcode's release build makes it, short of compiling it to Hermes bytecode. */
function releaseBundle() {
  const folder = mkdtempSync(join(tmpdir(), 'bundle-'));
  try {
    const file = join(folder, 'main.jsbundle');
    const release = '--platform ios --dev false --minify false --entry-file index.ts'.split(' ');
    expo('export:embed', ...release, '--bundle-output', file);
    return readFileSync(file, 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Builds the app once. Each launch is a new process: it shares nothing with the last. */
export function buildReleaseApp() {
  const app = new Script(releaseBundle(), { filename: 'main.jsbundle' });
  const manifest = expo('config', '--type', 'public', '--json');
  const [fakes] = buildSync({
    entryPoints: [join(__dirname, 'device/index.ts')],
    bundle: true,
    globalName: 'device',
    write: false,
  }).outputFiles;

  return function launch(phone: Device.Launch, beforeJavaScript = (_device: typeof Device) => {}) {
    // Hermes has these built in.
    const context = createContext({ TextEncoder, atob, btoa });
    new Script(fakes.text, { filename: 'device.js' }).runInContext(context);
    const device: typeof Device = context.device;
    device.install(JSON.stringify(phone), manifest);
    beforeJavaScript(device);
    app.runInContext(context);

    const wait = (seconds: number) =>
      device.advance(seconds * 1000, () => new Promise(setImmediate));
    async function press(...testIds: string[]) {
      for (const testId of testIds) {
        device.tap(testId);
        await wait(5);
      }
    }
    return { ...device, wait, press };
  };
}
