import { applyAppearance } from './appearance';
import { createConnectivity } from './connectivity';
import { openDatabaseDriver } from './databaseDriver';
import { lifecycle } from './lifecycle';
import { secretStore } from './secretStore';
import { createServices } from '../createServices';

export function createNativeServices() {
  return createServices({
    applyAppearance,
    connectivity: createConnectivity(),
    lifecycle,
    openDatabaseDriver,
    secretStore,
  });
}
