import { Linking, Platform } from 'react-native';

import { nativeLinks } from './native';

const DIRECTIONS_URLS = {
  ios: 'https://maps.apple.com/?daddr=1.5,-2',
  android: 'geo:0,0?q=1.5,-2',
};

it('opens directions in the maps app of the platform', async () => {
  await nativeLinks.openDirections({ lat: 1.5, lng: -2 });

  expect(Linking.openURL).toHaveBeenCalledWith(DIRECTIONS_URLS[Platform.OS]);
});
