import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder: string) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

/** `CHROMIUM_PATH`, else the browser on the PATH, else the one that Playwright installs. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: [
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    // Tests and benchmarks reach this machine and nothing else.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
