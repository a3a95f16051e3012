import { Linking } from 'react-native';

import type { Links } from '../shared/services/Links';
import NativeDeviceBridge from './specs/NativeDeviceBridge';

export const links: Links = {
  getInitialUrl: async () =>
    (await Linking.getInitialURL()) ?? (await NativeDeviceBridge.getSceneLaunchUrl()) ?? null,
  onUrl: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
};
