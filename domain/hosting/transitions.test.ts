import { canApplyAction, getNextStatus } from './transitions';

const NOW = 1000;
const ACTIONS = ['edit', 'reschedule', 'cancel', 'approve', 'reject', 'remove'];

function listAllowedActions(status, endAt) {
  return ACTIONS.filter(action => canApplyAction({ id: 'event', status, endAt }, action, NOW));
}

it.each([
  ['pending', 'approve', 'live'],
  ['pending', 'reject', 'rejected'],
  ['live', 'edit', 'live'],
  ['live', 'reschedule', 'pending'],
  ['live', 'cancel', 'cancelled'],
  ['live', 'remove', 'removed'],
  ['rejected', 'edit', 'pending'],
])('moves a %s event by %s to %s', (status, action, expectedStatus) => {
  expect(getNextStatus({ id: 'event', status, endAt: NOW + 1 }, action, NOW)).toBe(expectedStatus);
});

it.each([
  ['rejected', ['edit', 'reschedule', 'cancel', 'remove']],
  ['cancelled', ['remove']],
  ['removed', []],
])('allows a %s event only %j', (status, expectedActions) => {
  expect(listAllowedActions(status, NOW + 1)).toEqual(expectedActions);
});

it('leaves an ended event to moderators', () => {
  expect(listAllowedActions('live', NOW)).toEqual(['approve', 'remove']);
});
