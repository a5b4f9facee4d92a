// Takes each action that changes data through every kind of fault, on one page load.
import { expect, test } from '@playwright/test';

import { insertMember } from '@/dev/inserts';

import {
  dropResponse,
  holdListeners,
  ignoreRequest,
  interceptEndpoint,
  isEndpointUrl,
  refuseIdToken,
  refuseRefreshToken,
  refuseRequest,
} from './fault-injection';
import { GUEST_ACTIONS } from './guest-actions';
import { MEMBER_ACTIONS } from './member-actions';
import { MODERATOR_ACTIONS } from './moderator-actions';
import { getButton, getField } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline, signIn } from '../support/device';

const MESSAGE_TIMEOUT_MS = 10_000;
const NO_ANSWER_MESSAGE = /can’t reach|Still uploading|couldn’t confirm the deletion/;
const REFUSAL_MESSAGE = /can’t do that|Too many tries|couldn’t confirm the deletion/;

test.describe.configure({ mode: 'parallel' });

function getControl(page, control) {
  return typeof control === 'function' ? control(page) : getButton(page, control);
}

async function pressControls(page, controls, lastClickCount = 1) {
  for (const [index, control] of controls.entries()) {
    const clickCount = index === controls.length - 1 ? lastClickCount : 1;
    await getControl(page, control).click({ clickCount });
  }
}

function expectMessage(container, text) {
  const message = container.getByText(text).filter({ visible: true }).first();
  return expect(message).toBeVisible({ timeout: MESSAGE_TIMEOUT_MS });
}

/** A failed read on the same screen can show the same text, so this looks in the toast if it can. */
function expectError(page, { hasInlineError }, text) {
  return expectMessage(hasInlineError ? page : page.getByRole('alert'), text);
}

function expectNoSpinner(page, { spinnerTimeoutMs }) {
  return expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: spinnerTimeoutMs });
}

async function expectTextKept(page, { fields = {} }) {
  for (const [label, value] of Object.entries(fields)) {
    await expect(getField(page, label)).toHaveValue(value);
  }
}

function waitForRequest(page, { endpoint }) {
  return page.waitForRequest(request => isEndpointUrl(request.url(), endpoint));
}

async function retryAction(page, action, lastClickCount) {
  await Promise.all([
    waitForRequest(page, action),
    pressControls(page, action.retry ?? action.submit, lastClickCount),
  ]);
}

async function submitOffline(page, action) {
  await pressControls(page, action.open ?? []);
  for (const [label, value] of Object.entries(action.fields ?? {})) {
    await getField(page, label).fill(value);
  }
  if (action.submit) await getControl(page, action.submit[0]).waitFor();
  await setIsOnline(page, false);
  await (action.send ? action.send(page) : pressControls(page, action.submit));
  await expectError(page, action, /You’re offline/);
  await setIsOnline(page, true);
  await expectTextKept(page, action);
}

async function retryWithFault(page, action, handler, expectedMessage) {
  const stopIntercepting = await interceptEndpoint(page, action.endpoint, handler);
  await retryAction(page, action);
  await expectError(page, action, expectedMessage);
  stopIntercepting();
  await expectNoSpinner(page, action);
  await expectTextKept(page, action);
}

async function retryWithRevokedSession(page, action, member) {
  const stopCallbacks = [
    await interceptEndpoint(page, action.endpoint, refuseIdToken),
    await interceptEndpoint(page, '/v1/token', refuseRefreshToken),
  ];
  await retryAction(page, action);
  await expectMessage(page, /Your session has ended/);
  await getButton(page, 'Continue with e-mail').click({ trial: true });
  stopCallbacks.forEach(stopIntercepting => stopIntercepting());
  await signIn(page, member.id);
  await getButton(page, 'Continue with e-mail').waitFor({ state: 'detached' });
  await expectTextKept(page, action);
}

/** A member's ID token is refused once on the way, which must not show. */
async function retryWithDoubleTap(page, action, member) {
  const responses = [];
  await interceptEndpoint(page, action.endpoint, async route => {
    const response = await route.fetch();
    responses.push(response.ok() ? 'ok' : await response.text());
    await route.fulfill({ response });
  });
  if (member && !action.deletesLogin) {
    await interceptEndpoint(page, action.endpoint, refuseIdToken, { times: 1 });
  }
  await retryAction(page, action, 2);
  await expect.poll(() => responses.length).toBeGreaterThan(0);
  if (action.finalMessage) await expectMessage(page, action.finalMessage);
  return responses;
}

async function sweepFaults(page, action, member) {
  await openApp(page, {
    url: '/settings/legal/terms',
    userId: member?.id,
    position: action.position,
  });
  await navigateTo(page, action.url);

  await test.step('no connection', () => submitOffline(page, action));
  await test.step('no answer', () =>
    retryWithFault(page, action, ignoreRequest, NO_ANSWER_MESSAGE));
  await test.step('refusal', () => retryWithFault(page, action, refuseRequest, REFUSAL_MESSAGE));
  if (member) {
    await test.step('revoked session', () => retryWithRevokedSession(page, action, member));
  }
  await getControl(page, (action.retry ?? action.submit)[0]).waitFor();
  expect(await action.countEffects(page)).toBe(0);

  const releaseListeners = await holdListeners(page);
  await test.step('lost response', () =>
    retryWithFault(page, action, dropResponse, NO_ANSWER_MESSAGE));
  const responses = await test.step('double tap', () => retryWithDoubleTap(page, action, member));
  releaseListeners();

  await expectNoSpinner(page, action);
  await expect.poll(() => action.countEffects(page)).toBe(action.effectCount ?? 1);
  expect(responses).toEqual([action.finalMessage ? expect.any(String) : 'ok']);
}

for (const [name, arrangeAction] of Object.entries(GUEST_ACTIONS)) {
  test(`guest: ${name}`, async ({ page }) =>
    sweepFaults(page, { ...(await arrangeAction()), hasInlineError: true }, null));
}

for (const [role, actions] of [
  ['member', MEMBER_ACTIONS],
  ['moderator', MODERATOR_ACTIONS],
]) {
  for (const [name, arrangeAction] of Object.entries(actions)) {
    test(`${role}: ${name}`, async ({ page }) => {
      const member = await insertMember(server, { role });
      await sweepFaults(page, await arrangeAction(member), member);
    });
  }
}
