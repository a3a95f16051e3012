import { Linking } from 'react-native';

import type { Links } from '../shared/services/Links';

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
};
