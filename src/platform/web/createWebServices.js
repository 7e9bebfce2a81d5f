import { applyAppearance } from './appearance';
import { connectivity } from './connectivity';
import { openDatabaseDriver } from './databaseDriver';
import { createMemorySecretStore } from './memorySecretStore';
import { createServices } from '../createServices';

// A desktop window keeps syncing while it is hidden.
const lifecycle = { isInForeground: () => true, subscribe: () => () => {} };

export function createWebServices() {
  return createServices({
    applyAppearance,
    connectivity,
    lifecycle,
    openDatabaseDriver,
    secretStore: createMemorySecretStore(),
  });
}
