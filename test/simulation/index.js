/** The entry point of `npm run test:simulation`. Jest's sandbox would make a run several times slower. */
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';

import { runSimulation } from './runSimulation';
import { DiskFullError } from './storage';

const TRACE_DIRECTORY = 'test-results/simulation';
const QUICK_RUN_COUNT = 40;

const unexpectedErrors = [];
process.on('unhandledRejection', (error) => unexpectedErrors.push(error));
console.error = (message, error) => error instanceof DiskFullError || unexpectedErrors.push(error ?? message);

function readPositiveInteger(name, defaultValue) {
  const value = Number(process.env[name] || defaultValue);
  if (!Number.isSafeInteger(value) || value < 1)
    throw new Error(`${name} must be a positive integer, but is "${process.env[name]}".`);
  return value;
}

function reportFailure(seed, error, trace) {
  const tracePath = `${TRACE_DIRECTORY}/${seed}.log`;
  const lines = trace.map(({ time, name, details }) => `${time} ${name} ${JSON.stringify(details) ?? ''}\n`);
  mkdirSync(TRACE_DIRECTORY, { recursive: true });
  writeFileSync(tracePath, lines.join(''));
  console.log(`Seed ${seed} failed; its trace is ${tracePath}.\n${error.stack}\n`);
}

async function runSeed(seed) {
  const trace = [];
  unexpectedErrors.length = 0;
  try {
    await runSimulation(seed, trace);
    assert.ifError(unexpectedErrors[0]);
    return { isSuccess: true, trace };
  } catch (error) {
    reportFailure(seed, error, trace);
    return { isSuccess: false, trace };
  }
}

async function runSeeds() {
  const firstSeed = readPositiveInteger('SIMULATION_SEED', 1);
  const runCount = readPositiveInteger(
    'SIMULATION_RUN_COUNT',
    process.env.SIMULATION_SEED ? 1 : QUICK_RUN_COUNT,
  );
  const eventCounts = {};
  let successCount = 0;
  let firstTrace;
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const { isSuccess, trace } = await runSeed(seed);
    firstTrace ??= trace;
    if (isSuccess) successCount += 1;
    for (const { name } of trace) eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }
  assert.deepEqual((await runSeed(firstSeed)).trace, firstTrace, `Seed ${firstSeed} is not deterministic.`);

  const counts = Object.entries(eventCounts).map(([name, count]) => `${name} ${count}`);
  console.log(`Events: ${counts.sort().join(', ')}\n${successCount} of ${runCount} seeds passed.`);
  return successCount === runCount;
}

// A run that waits forever ends the process silently, which must count as a failure.
process.exitCode = 1;
runSeeds().then((isSuccess) => (process.exitCode = isSuccess ? 0 : 1), console.log);
