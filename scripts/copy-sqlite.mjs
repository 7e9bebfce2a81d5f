/** Copies SQLite's WebAssembly module and its loader to the static files of the web build. */
import { cpSync, rmSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'public/sqlite';
const FILE_PATHS = ['sqlite-wasm/jswasm/sqlite3.mjs', 'sqlite-wasm/jswasm/sqlite3.wasm'];

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const path of FILE_PATHS) {
  cpSync(`node_modules/@sqlite.org/sqlite-wasm/${path}`, `${OUTPUT_DIRECTORY}/${path}`);
}
