import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Returns the function that hides the splash screen. Must be called before the first render. */
export function retainSplashScreen() {
  preventAutoHideAsync();
  return hide;
}
