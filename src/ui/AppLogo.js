import { Image } from 'react-native';

import logoSource from '../../assets/splash-icon.png';

export function AppLogo({ size }) {
  return <Image aria-hidden source={logoSource} fadeDuration={0} style={{ width: size, height: size }} />;
}
