import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from '../haptics';

jest.mock('expo-haptics');

test('plays an impact through the API that follows the system setting', async () => {
  await haptics.playImpact();

  expect(performAndroidHapticsAsync.mock.calls).toEqual(Platform.OS === 'android' ? [['context-click']] : []);
  expect(impactAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [['light']] : []);
});
