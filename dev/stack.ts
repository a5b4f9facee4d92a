/** A set of local servers on its own range of ports, so that several can run at once. */
const BASE_PORTS = { dev: 4100, test: 4200, browser: 4300, bench: 4400 };
export type StackName = keyof typeof BASE_PORTS;

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_OFFSETS = {
  auth: 0,
  firestore: 1,
  functions: 2,
  firestoreWebSocket: 3,
  hub: 4,
  logging: 5,
  eventarc: 6,
  tasks: 7,
  inspector: 8,
  firestoreProxy: 9,
  phoneBundler: 10,
  browserPreview: 11,
};
export type PortName = keyof typeof PORT_OFFSETS;

export interface Stack {
  name: StackName;
  projectId: string;
  /** The address at which devices reach the stack. */
  host: string;
}

function isStackName(name: string): name is StackName {
  return Object.hasOwn(BASE_PORTS, name);
}

export function getStack(name: string, host: string = LOOPBACK_HOST): Stack {
  if (!isStackName(name)) {
    throw new Error(`Stack "${name}" is not one of ${Object.keys(BASE_PORTS).join(', ')}`);
  }
  return { name, host, projectId: name === 'dev' ? 'demo-outpaw' : `demo-outpaw-${name}` };
}

/** The stack that the parent command started, or `defaultName` without one. */
export function getCurrentStack(defaultName: StackName = 'dev'): Stack {
  return getStack(process.env.EXPO_PUBLIC_STACK ?? defaultName, process.env.EXPO_PUBLIC_STACK_HOST);
}

export function getPort({ name }: Stack, portName: PortName): number {
  return BASE_PORTS[name] + PORT_OFFSETS[portName];
}

export function getOrigin(stack: Stack, portName: PortName): string {
  return `http://${stack.host}:${getPort(stack, portName)}`;
}

export function getFunctionUrl(stack: Stack, functionName: string): string {
  return `${getOrigin(stack, 'functions')}/${stack.projectId}/us-central1/${functionName}`;
}

/** The variables that point child processes and the Admin SDK at the stack. */
export function getStackEnvironment(stack: Stack): Record<string, string> {
  return {
    EXPO_PUBLIC_STACK: stack.name,
    EXPO_PUBLIC_STACK_HOST: stack.host,
    GCLOUD_PROJECT: stack.projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort(stack, 'firestore')}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort(stack, 'auth')}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function getBrowserPreviewUrl(stack: Stack): string {
  return `http://localhost:${getPort(stack, 'browserPreview')}`;
}
