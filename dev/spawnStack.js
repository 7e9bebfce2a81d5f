const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { createInterface } = require('node:readline');

const ROOT_DIRECTORY = path.dirname(__dirname);
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/**
 * Starts `python -m dev.servers.stack`. The stack stops when its standard input closes, so it cannot outlive
 * this process. It writes the cause of a failure to standard error itself.
 * @param {string[]} stackArguments
 * @param {Record<string, string>} [environment] Variables in addition to those of this process.
 * @returns {{ ready: Promise<object | null>, exited: Promise<number>, stop: () => Promise<number> }}
 *   `ready` resolves to the description of the servers, or to null when the stack exits first.
 */
function spawnStack(stackArguments, environment = {}) {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`The server's Python packages are missing. Run: ${INSTALL_COMMAND}`);
  }
  const child = spawn(PYTHON_PATH, ['-m', 'dev.servers.stack', '--exit-with-stdin', ...stackArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment, PYTHONPATH: path.join(ROOT_DIRECTORY, 'server') },
    stdio: ['pipe', 'pipe', 'inherit'],
    // In its own process group, the stack stops its children in order instead of all receiving Ctrl-C.
    detached: true,
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode ?? 1);
  const description = once(createInterface(child.stdout), 'line').then(([line]) => JSON.parse(line));
  return {
    ready: Promise.race([description, exited.then(() => null)]),
    exited,
    stop() {
      child.stdin.end();
      return exited;
    },
  };
}

module.exports = { ROOT_DIRECTORY, spawnStack };
