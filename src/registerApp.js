import { registerRootComponent } from 'expo';

import { App } from './App';

/** Called by each entry point with its platform's services. */
export function registerApp(services) {
  registerRootComponent(() => <App services={services} />);
}
