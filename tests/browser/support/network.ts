import { getCurrentStack, getPort } from '@/dev/stack';

const SERVER_PORTS = ['firestoreProxy', 'functions'].map(name => getPort(getCurrentStack(), name));

/** Holds each new request to Firestore and the functions until the returned function is called. */
export async function holdRequests(page) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(
    url => SERVER_PORTS.includes(Number(url.port)),
    async route => {
      await release;
      await route.fallback();
    }
  );
  return releaseRequests;
}
