/** Copies SQLite's WebAssembly package to the static files of the web build. */
import { cpSync } from 'node:fs';

cpSync('node_modules/@sqlite.org/sqlite-wasm', 'public/sqlite', { recursive: true });
