/** Generates server/openapi.json, and the app's zod schemas from it. With --check, fails when either is stale. */
import { createClient } from '@hey-api/openapi-ts';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

const DOCUMENT_PATH = 'server/openapi.json';
const SCHEMAS_PATH = 'src/api/generated/schemas.js';

function generateDocument() {
  return execFileSync('.venv/bin/python', ['-m', 'kithmail.api'], { cwd: 'server', encoding: 'utf8' });
}

/** The generator drops null from an `enum` unless `type` lists it, and a Literal field has no `type`. */
function addNullableEnumType(_key, value) {
  return Array.isArray(value?.enum) && value.enum.includes(null)
    ? { type: ['string', 'null'], ...value }
    : value;
}

async function generateSchemas(documentText) {
  const document = JSON.parse(documentText, addNullableEnumType);
  const typedefs = Object.keys(document.components.schemas).map(
    (name) => `/** @typedef {import('zod').infer<typeof z${name}>} ${name} */`,
  );
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kithmail-api-'));
  await createClient({
    input: document,
    output: { path: outputDirectory, tsConfigPath: null },
    plugins: [{ name: 'zod', dates: { offset: true }, requests: false }],
    logs: { level: 'silent', file: false },
  });
  // The zod plugin emits no type syntax, so its output is valid JavaScript.
  const source = await readFile(path.join(outputDirectory, 'zod.gen.ts'), 'utf8');
  await rm(outputDirectory, { recursive: true });
  const options = { ...(await resolveConfig(SCHEMAS_PATH)), filepath: SCHEMAS_PATH };
  return format(`${source}\n${typedefs.join('\n')}\n`, options);
}

const documentText = generateDocument();
const outputs = { [DOCUMENT_PATH]: documentText, [SCHEMAS_PATH]: await generateSchemas(documentText) };

for (const [outputPath, text] of Object.entries(outputs)) {
  if (!process.argv.includes('--check')) {
    await writeFile(outputPath, text);
  } else if ((await readFile(outputPath, 'utf8')) !== text) {
    console.error(`${outputPath} is stale. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
