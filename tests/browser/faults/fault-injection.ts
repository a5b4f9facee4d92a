import { getCurrentStack, getPort } from '@/dev/stack';

import { setIsOnline } from '../support/device';

const [AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT] = ['auth', 'firestoreProxy', 'functions'].map(
  name => getPort(getCurrentStack(), name)
);

function sendError(route, httpStatus, error) {
  const headers = { 'access-control-allow-origin': '*' };
  return route.fulfill({ status: httpStatus, headers, json: { error } });
}

export function ignoreRequest() {}

export function refuseRequest(route) {
  if (Number(new URL(route.request().url()).port) === AUTH_PORT) {
    return sendError(route, 400, { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' });
  }
  const details = { reason: 'not_allowed', params: {} };
  return sendError(route, 403, { status: 'PERMISSION_DENIED', message: 'Refused', details });
}

export function refuseIdToken(route) {
  return sendError(route, 401, { status: 'UNAUTHENTICATED', message: 'Unauthenticated' });
}

export function refuseRefreshToken(route) {
  return sendError(route, 400, { message: 'TOKEN_EXPIRED' });
}

export async function dropResponse(route) {
  await route.fetch();
  await route.abort('connectionreset');
}

/** Whether `url` is that of an emulator's `endpoint`: a function, `:commit` or an Auth method. */
export function isEndpointUrl(url, endpoint) {
  const { port, pathname } = new URL(url);
  const isEmulator = [AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT].includes(Number(port));
  return isEmulator && pathname.endsWith(endpoint);
}

/** Passes each request for `endpoint` to `handler`, until the returned function is called. */
export async function interceptEndpoint(page, endpoint, handler, options) {
  let isActive = true;
  // `unroute` would send the requests that the handler has left unanswered.
  await page.route(
    url => isEndpointUrl(url, endpoint),
    route => (isActive ? handler(route) : route.fallback()),
    options
  );
  return function stopIntercepting() {
    isActive = false;
  };
}

/** Keeps the listeners from learning of any change, until the returned function is called. */
export async function holdListeners(page) {
  let releaseListeners;
  const release = new Promise(resolve => (releaseListeners = resolve));
  await interceptEndpoint(page, '/Listen/channel', route => release.then(() => route.fallback()));
  // Reconnecting drops the stream that is already open.
  await setIsOnline(page, false);
  await setIsOnline(page, true);
  return releaseListeners;
}
