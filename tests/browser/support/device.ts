import { createDevContext } from '@/dev/server-context';
import { getCurrentStack } from '@/dev/stack';

const PHONE_INSETS = { top: 47, bottom: 34 };

const sessionsByPage = new WeakMap();

/** The server's view of the database that the browser uses. */
export const server = createDevContext(getCurrentStack());

export async function setSafeAreaInsets(page, insets = PHONE_INSETS) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export function navigateTo(page, url) {
  return page.evaluate(href => globalThis.device.router.push(href), url);
}

export function setIsOnline(page, isOnline) {
  return page.evaluate(
    value => globalThis.device.adapters.connectivity.setIsOnline(value),
    isOnline
  );
}

export function setPosition(page, position) {
  return page.evaluate(value => globalThis.device.adapters.location.setPosition(value), position);
}

export function signIn(page, userId) {
  return page.evaluate(id => globalThis.device.signIn(id), userId);
}

/**
 * Starts the app at `url`, signed in as `userId` when it is given. The device is in Lincoln Park
 * unless `position` or `permission` says otherwise.
 */
export async function openApp(page, { url = '/', userId, position, permission } = {}) {
  page.on('pageerror', error => console.error(error));
  // An edit to the source must not reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.addInitScript(setup => (globalThis.deviceSetup = setup), { position, permission });
  // react-native-web's lists mount further rows when idle, which a busy machine never is. Without
  // this function they use a timer, as on a phone.
  await page.addInitScript(() => delete globalThis.requestIdleCallback);
  await setSafeAreaInsets(page);
  await page.goto(url, { timeout: 200_000 });
  await page.getByTestId('root-layout').waitFor({ timeout: 60_000 });
  if (userId) await signIn(page, userId);
}
