import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell comes first because it opens a page in half the time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const findChromium = (): string => {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))).find(
      existsSync,
    );
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
};
