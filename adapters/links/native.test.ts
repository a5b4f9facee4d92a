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

it('rejects a call on a device without a phone app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(nativeLinks.openUrl('tel:+13125550100')).rejects.toThrow('Unable to open URL');
});

if (Platform.OS === 'ios') {
  it('resolves when the call prompt is cancelled', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);

    await expect(nativeLinks.openUrl('tel:+13125550100')).resolves.toBeUndefined();
  });
}
