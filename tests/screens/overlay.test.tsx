import { PortalProvider } from '@gorhom/portal';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Text, TextInput } from 'react-native';

import { OverlayHost } from '@/components/app/OverlayHost';
import { Overlay } from '@/components/ui/Overlay';

// There is no navigator here. shell.test.tsx covers a screen that loses focus.
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function createApp(overlayLabels) {
  return (
    <PortalProvider shouldAddRootHost={false}>
      <OverlayHost>
        <Text>Screen</Text>
        {overlayLabels.map(label => (
          <Overlay key={label} label={label} onClose={jest.fn()}>
            <TextInput placeholder={label} />
          </Overlay>
        ))}
      </OverlayHost>
    </PortalProvider>
  );
}

it('shows a screen reader only the highest overlay', () => {
  render(createApp(['Lower', 'Upper']));

  expect(screen.queryByText('Screen')).not.toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Lower')).not.toBeOnTheScreen();
  expect(screen.getByPlaceholderText('Upper')).toBeVisible();
});

it('keeps the state of an overlay when one beneath it closes', () => {
  render(createApp(['Lower', 'Upper']));
  fireEvent.changeText(screen.getByPlaceholderText('Upper'), 'Draft');

  screen.rerender(createApp(['Upper']));

  expect(screen.getByPlaceholderText('Upper')).toHaveDisplayValue('Draft');
});

it('dismisses the keyboard of the screen that it covers', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  render(createApp(['Menu']));

  expect(dismiss).toHaveBeenCalledTimes(1);
});
