import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../spawnStack';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Runs dev/inspect/`moduleName`.py, and returns the JSON objects that it prints. */
export function runPythonCommand(moduleName, commandArguments) {
  const output = execFileSync(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', `dev.inspect.${moduleName}`, ...commandArguments],
    {
      env: {
        ...process.env,
        PYTHONPATH: [ROOT_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter),
        PYTHONUTF8: '1',
      },
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return output
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}
