import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { insertMember } from '@/dev/inserts';
import { buildWalk } from '@/dev/walk-inserts';
import { getReportCaseRef, getReports } from '@/functions/src/safety/collections';
import { useReportStore } from '@/hooks/safety/report-store';
import { storeRoute } from '@/hooks/walks/route-storage';
import { listUserIds } from '@/hooks/walks/walk-storage';
import { suspendMember } from '@/services/moderation';
import { blockMember, deleteAccount, submitReport } from '@/services/safety';
import { connectAs, createArea, renderApp, resetOnClose, server } from '@/tests/support/render-app';

resetOnClose(useReportStore);

async function pressButton(name, container = screen) {
  fireEvent.press(await container.findByRole('button', { name }));
}

async function openReportSheet() {
  const reported = await insertMember(server, { displayName: 'Dale' });
  const app = await renderApp({
    url: `/member/${reported.id}`,
    member: await insertMember(server),
  });
  await pressButton('More options for Dale');
  await pressButton('Report member');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Sells puppies');
  return { ...app, reported };
}

describe('the report sheet', () => {
  it('stores the reason and the note', async () => {
    const { reported } = await openReportSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }));
    await pressButton('Send report');

    await screen.findByText('Thank you. A moderator will take a look.');
    const { docs } = await getReports(server.db).where('targetId', '==', reported.id).get();
    expect(docs.map(doc => doc.data())).toMatchObject([{ reason: 'spam', note: 'Sells puppies' }]);
  });

  it('asks for a reason', async () => {
    await openReportSheet();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  });

  it('keeps the note when sending fails', async () => {
    const { adapters } = await openReportSheet();
    fireEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }));
    adapters.connectivity.setIsOnline(false);

    await pressButton('Send report');

    // The open sheet is modal, which hides the toast from the accessibility tree.
    await screen.findByText('You’re offline. Connect and try again.', {
      includeHiddenElements: true,
    });
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Sells puppies');
  });
});

it('unblocks a member from the blocked list', async () => {
  const member = await insertMember(server);
  const blocked = await insertMember(server, { displayName: 'Dale' });
  await blockMember(await connectAs(member), blocked.id);
  await renderApp({ url: '/settings/blocked', member });

  await pressButton('Unblock Dale');
  await pressButton('Unblock', within(await screen.findByLabelText('Unblock Dale?')));

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

it('deletes the account and signs out', async () => {
  const member = await insertMember(server);
  const { firebase } = await renderApp({ url: '/settings/delete-account', member });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Your account has been deleted');
  expect(firebase.auth.currentUser).toBeNull();
  expect((await server.auth.getUsers([{ uid: member.id }])).users).toEqual([]);
});

describe('walks on the device', () => {
  function storeWalkRoute(member) {
    const route = [createArea(), createArea()];
    return storeRoute(buildWalk({ userId: member.id }), route);
  }

  it('are erased when the account is deleted on another device', async () => {
    const member = await insertMember(server);
    await storeWalkRoute(member);
    const { firebase } = await renderApp({ url: '/walks', member });
    await screen.findByText('No walks yet');

    await deleteAccount(await connectAs(member));

    await waitFor(async () => expect(await listUserIds()).toEqual([]));
    expect(firebase.auth.currentUser).toBeNull();
  });

  it('stay for signed-out accounts that still exist', async () => {
    const visible = await insertMember(server);
    const hidden = await insertMember(server, { isHidden: true });
    // The accounts are checked in this order, so the last one shows that the check has finished.
    for (const member of [visible, hidden, { id: 'deleted' }]) await storeWalkRoute(member);

    await renderApp({ url: '/walks' });

    await waitFor(async () => expect(await listUserIds()).toEqual([visible.id, hidden.id]));
  });
});

describe('the Moderation screen', () => {
  it('does not exist for a member', async () => {
    await renderApp({ url: '/moderation', member: await insertMember(server) });

    expect(await screen.findByText('This trail goes cold')).toBeOnTheScreen();
  });

  it('takes a dismissed case out of the queue', async () => {
    const target = { type: 'user', id: (await insertMember(server)).id };
    const reporterDevice = await connectAs(await insertMember(server));
    await submitReport(reporterDevice, { target, reason: 'abuse', note: 'Shouts at dogs' });
    // The queue is shared with other tests and shows the oldest case first.
    await getReportCaseRef(server.db, target).update({ openedAt: -Date.now() });
    const moderator = await insertMember(server, { role: 'moderator' });
    await renderApp({ url: '/moderation?tab=reports', member: moderator });
    const card = within(await screen.findByTestId(`report-case-${target.id}`));
    await card.findByText('Shouts at dogs');

    await pressButton('Dismiss', card);

    await screen.findByText('Reports dismissed');
    await waitFor(() =>
      expect(screen.queryByTestId(`report-case-${target.id}`)).not.toBeOnTheScreen()
    );
  });

  it('restores a suspended member', async () => {
    const displayName = `Dale ${Date.now()}`;
    const member = await insertMember(server, { displayName });
    const moderator = await insertMember(server, { role: 'moderator' });
    await suspendMember(await connectAs(moderator), member.id);
    await renderApp({ url: '/moderation/suspended', member: moderator });

    await pressButton(`Restore ${displayName}`);
    await pressButton('Restore', within(await screen.findByLabelText(`Restore ${displayName}?`)));

    expect(await screen.findByText(`${displayName} can post again`)).toBeOnTheScreen();
  });

  it('shows a decision in the log with its moderator', async () => {
    const moderator = await insertMember(server, { role: 'moderator', displayName: 'Logan' });
    await renderApp({ url: '/moderation/log', member: moderator });

    await suspendMember(await connectAs(moderator), (await insertMember(server)).id);

    expect(await screen.findAllByText(/By Logan/)).not.toEqual([]);
  });
});
