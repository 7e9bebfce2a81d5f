import FakeTimers from '@sinonjs/fake-timers';

import { checkConvergence } from './checkConvergence';
import { createDevice } from './device';
import { createDeviceFaults } from './deviceFaults';
import { createRandom } from './random';
import { SimulatedServer } from './server/SimulatedServer';
import { createContactWorkload } from './workloads/contactWorkload';
import { createMailWorkload } from './workloads/mailWorkload';
import { createWritingWorkload } from './workloads/writingWorkload';
import { DAV_LOGIN, openAddressBook } from '../addressBook';
import { addTestAccount } from '../createTestRuntime';

const START_TIME = Date.parse('2027-01-04T09:00:00Z');
const FAKED_GLOBALS = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
const USER_ACTION_COUNT = 50;
const WORKLOAD_WEIGHTS = { mail: 4, writing: 3, contacts: 1 };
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
  const login = {};
  await device.startApp();
  await device.runUserAction(async (runtime) => {
    login.collectionId = (await openAddressBook(runtime, DAV_LOGIN)).collectionId;
    login.account = await addTestAccount(runtime);
  });
  device.killApp();
  return login;
}

/** Runs the user, the other client and the device's faults concurrently, starting before the first sync. */
async function runActors(simulation, workloads) {
  const { random, recordEvent, conditions, device, server } = simulation;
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
      const { remoteActions, scope } = pickWorkload();
      pickAction(remoteActions)();
      if (random.drawBoolean()) server.mailStore.notifyChange(scope);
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
  const server = new SimulatedServer(environment);
  const device = createDevice(environment, server);
  try {
    const simulation = {
      ...environment,
      server,
      device,
      ...(await advanceClockUntil(clock, signIn(device))),
    };
    const workloads = {
      mail: createMailWorkload(simulation),
      writing: createWritingWorkload(simulation),
      contacts: createContactWorkload(simulation),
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
