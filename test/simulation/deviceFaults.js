const MAX_OUTAGE_MS = 5 * 60_000;
const MIN_OUTAGE_MS = 3000;
const MAX_KILL_DELAY_MS = 20_000;
const MAX_RESTART_DELAY_MS = 5000;

/** Returns the faults of the device. Each resolves when the device has recovered. */
export function createDeviceFaults({ random, conditions, device }) {
  const waitFor = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

  async function applyCondition(name) {
    conditions[name] = true;
    await Promise.all([waitFor(MIN_OUTAGE_MS), random.waitUpTo(MAX_OUTAGE_MS)]);
    conditions[name] = false;
  }

  async function restartApp() {
    device.killApp();
    await random.waitUpTo(MAX_RESTART_DELAY_MS);
    await device.startApp();
  }

  return {
    restartApp,
    fillDisk: () => applyCondition('isDiskFull'),
    /** The system keeps reporting a connection, so the app gets no event when the outage ends. */
    dropPackets: () => applyCondition('isOffline'),

    async disconnectNetwork() {
      device.services.connectivity.setOnline(false);
      await applyCondition('isOffline');
      device.services.connectivity.setOnline(true);
    },

    async restartAppInTransaction() {
      await Promise.race([device.scheduleKill(random.drawInteger(1, 60)), waitFor(MAX_KILL_DELAY_MS)]);
      await restartApp();
    },
  };
}
