import { fireEvent, screen, within } from '@testing-library/react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { insertMember } from '@/dev/inserts';
import { getEvents } from '@/functions/src/core/collections';
import { createArea, renderApp, server } from '@/tests/support/render-app';

it('blocks the submit with an error on the end field when the end is before the start', async () => {
  const member = await insertMember(server);
  const { lat, lng } = createArea();
  const { adapters } = await renderApp({ url: `/host?lat=${lat}&lng=${lng}`, member });
  fireEvent.press(await screen.findByRole('button', { name: 'Use this spot' }));
  adapters.datePicker.setNextValue({ minuteOfDay: 9 * 60 });
  fireEvent.press(await screen.findByRole('button', { name: /^Ends/ }));
  await screen.findByRole('button', { name: /^Ends: .*9am/ });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Puppy social hour');

  fireEvent.press(screen.getByRole('button', { name: 'Submit event' }));

  const [, endField] = screen.UNSAFE_getAllByType(DateTimeField);
  expect(await within(endField).findByRole('alert')).toHaveTextContent(
    'End must be after the start'
  );
  expect((await getEvents(server.db).where('hostId', '==', member.id).get()).size).toBe(0);
});
