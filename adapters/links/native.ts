import { Linking, Platform, Share } from 'react-native';

import type { LinksAdapter } from './types';

/** iOS asks before a call, and reports a cancelled call as a URL that it could not open. */
async function isCancelledCall(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && (await Linking.canOpenURL(url));
}

export const nativeLinks: LinksAdapter = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      if (!(await isCancelledCall(url))) throw error;
    }
  },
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
