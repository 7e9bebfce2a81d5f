import FakeTimers from '@sinonjs/fake-timers';

import { checkConvergence } from './checkConvergence';
import { createDevice } from './device';
import { createDeviceFaults } from './deviceFaults';
import { createRandom } from './random';
import { SimulatedServer } from './server/SimulatedServer';
import { createMailWorkload, drawExtraInboxCount } from './workloads/mailWorkload';
import { createObjectWorkload } from './workloads/objectWorkload';
import { createWritingWorkload } from './workloads/writingWorkload';
import { addDavSources } from '../../src/sync/collections/davSources';
import { DAV_LOGIN } from '../addressBook';
import { addTestAccount } from '../createTestRuntime';

const START_TIME = Date.parse('2027-01-04T09:00:00Z');
const FAKED_GLOBALS = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
const USER_ACTION_COUNT = 50;
const WORKLOAD_WEIGHTS = { firstAccount: 5, secondAccount: 3, writing: 6, objects: 3 };
const EMAILS = ['sam@work.example', 'sam@home.example'];
// Exceeds the app's longest retry delay. The app is not restarted, so work that is stuck stays stuck.
const RECOVERY_PERIOD_MS = 18 * 60_000;
const RETRY_PERIOD_MS = 3 * 60_000;

/** Advances the fake clock until `promise` settles. */
async function advanceClockUntil(clock, promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  const deadline = Date.now() + 60 * 60_000;
  while (!isSettled) {
    if (Date.now() > deadline) throw new Error('A task is still pending after one simulated hour.');
    await clock.tickAsync(1000);
  }
  return promise;
}

async function signIn(device) {
  const accounts = [];
  await device.startApp();
  await device.runUserAction(async (runtime) => {
    await addDavSources(runtime, { ...DAV_LOGIN, types: ['caldav'] });
    await runtime.collectionSync.syncAllSources();
    for (const email of EMAILS) accounts.push(await addTestAccount(runtime, { email }));
  });
  device.killApp();
  return accounts;
}

/** Runs the user, the other client and the device's faults concurrently, starting before the first sync. */
async function runActors(simulation, workloads) {
  const { random, recordEvent, conditions, device } = simulation;
  const pickWorkload = () => workloads[random.pickKey(WORKLOAD_WEIGHTS)];

  function pickAction(actions) {
    const [name, action] = random.pickItem(Object.entries(actions));
    recordEvent(name);
    return action;
  }

  async function runUser() {
    for (let index = 0; index < USER_ACTION_COUNT; index += 1) {
      await random.waitUpTo(20_000);
      await device.runUserAction(pickAction(pickWorkload().userActions));
    }
    conditions.hasFaults = false;
  }

  async function runOtherClient() {
    while (conditions.hasFaults) {
      const { remoteActions, notifyChange } = pickWorkload();
      pickAction(remoteActions)();
      if (random.drawBoolean()) notifyChange();
      await random.waitUpTo(30_000);
    }
  }

  async function runDeviceFaults() {
    const faults = createDeviceFaults(simulation);
    while (conditions.hasFaults) {
      await new Promise((resolve) => setTimeout(resolve, random.drawInteger(0, 30_000)));
      await pickAction(faults)();
    }
  }

  conditions.hasFaults = true;
  await device.startApp();
  await Promise.all([runUser(), runOtherClient(), runDeviceFaults()]);
}

/**
 * Runs the scenario of `seed` on a fake clock, and asserts the invariants.
 * @param {{time: number, name: string, details: unknown}[]} trace Receives every event of the run.
 */
export async function runSimulation(seed, trace) {
  const clock = FakeTimers.install({ now: START_TIME, toFake: FAKED_GLOBALS });
  const random = createRandom(seed);
  const environment = {
    random,
    recordEvent: (name, details) => void trace.push({ time: Date.now() - START_TIME, name, details }),
    conditions: {
      hasFaults: false,
      isOffline: false,
      isDiskFull: false,
      networkFaultProbability: random.pickItem([0.02, 0.08, 0.25]),
    },
  };
  const server = new SimulatedServer(environment, EMAILS);
  const device = createDevice(environment, server);
  try {
    const simulation = {
      ...environment,
      server,
      device,
      accounts: await advanceClockUntil(clock, signIn(device)),
    };
    const workloads = {
      firstAccount: createMailWorkload(simulation, simulation.accounts[0], drawExtraInboxCount(random)),
      secondAccount: createMailWorkload(simulation, simulation.accounts[1], 0),
      writing: createWritingWorkload(simulation),
      objects: createObjectWorkload(simulation),
    };
    await advanceClockUntil(clock, runActors(simulation, workloads));

    environment.recordEvent('recovery');
    await clock.tickAsync(RECOVERY_PERIOD_MS);
    await device.runUserAction(workloads.writing.userActions.retryUnsentItems);
    await clock.tickAsync(RETRY_PERIOD_MS);

    checkConvergence(simulation);
    for (const { checkOutcome } of Object.values(workloads)) await device.runUserAction(checkOutcome);
  } finally {
    device.killApp();
    await clock.tickAsync(0);
    clock.uninstall();
    device.storage.closeDatabase();
  }
}
