import { Linking, Platform, Share } from 'react-native';

import type { LinksAdapter } from './types';

export const nativeLinks: LinksAdapter = {
  openUrl: url => Linking.openURL(url),
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}`
    ),
  openSystemSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
