import { registerRootComponent } from 'expo';

import { App } from './App';
import { runBackgroundSync } from './sync/backgroundSync';
import { getSharedRuntime } from './sync/runtime';

/** Called at the module scope of each entry point with its platform's services. */
export function registerApp(services) {
  services.backgroundTask?.defineTask(async () => runBackgroundSync(await getSharedRuntime(services)));
  registerRootComponent(() => <App services={services} />);
}
