// Walks do not use `createPersistedStore`: a failed write must reach the caller, and one unreadable
// value must not take the others with it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, uniq } from 'es-toolkit';
import { z } from 'zod';

import { AppError } from '@/domain/core/errors';
import { logError } from '@/lib/log';

const KEY_PREFIX = 'outpaw.walks.';
const VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(VERSION), value: z.unknown() });

/** Each part is a key segment, and an id cannot contain the separator. */
export interface WalkKey {
  userId: string;
  kind: 'active' | 'chunk' | 'queue' | 'route' | 'unreadable';
  name: string;
}

function formatKey({ userId, kind, name }: WalkKey): string {
  return `${KEY_PREFIX}${userId}.${kind}.${name}`;
}

async function listKeySegments(): Promise<string[][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  return keys.map(key => key.slice(KEY_PREFIX.length).split('.'));
}

/** The accounts that have any value on the device. */
export async function listUserIds(): Promise<string[]> {
  return uniq((await listKeySegments()).map(([userId = '']) => userId));
}

/** The keys of one kind, of every account on the device. */
export async function listKeys(kind: WalkKey['kind']): Promise<WalkKey[]> {
  return (await listKeySegments()).flatMap(([userId = '', keyKind, name = '']) =>
    keyKind === kind ? { userId, kind, name } : []
  );
}

export async function listAccountKeys(userId: string, kind: WalkKey['kind']): Promise<WalkKey[]> {
  return (await listKeys(kind)).filter(key => key.userId === userId);
}

function parseValue<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
}

/** Whether `key` has a value that is corrupt or from a newer release. */
export async function isUnreadable(key: WalkKey, schema: z.ZodType): Promise<boolean> {
  const text = await AsyncStorage.getItem(formatKey(key));
  if (text === null) return false;
  const [error] = attempt(() => parseValue(text, schema));
  return error !== null;
}

/** Null for a missing value. A corrupt or newer one is copied aside before it can be overwritten. */
export async function readValue<Value>(
  key: WalkKey,
  schema: z.ZodType<Value>
): Promise<Value | null> {
  const text = await AsyncStorage.getItem(formatKey(key));
  if (text === null) return null;
  try {
    return parseValue(text, schema);
  } catch (error) {
    const copyKey = formatKey({ ...key, kind: 'unreadable', name: `${key.kind}-${key.name}` });
    logError(`Stored value ${formatKey(key)} is unreadable and is kept as ${copyKey}`, error);
    await AsyncStorage.setItem(copyKey, text).catch(writeError =>
      logError(`Writing ${copyKey} failed`, writeError)
    );
    return null;
  }
}

export async function writeValue(key: WalkKey, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(formatKey(key), JSON.stringify({ version: VERSION, value }));
  } catch (error) {
    throw new AppError('walk_not_stored', `Writing ${formatKey(key)} failed: ${String(error)}`);
  }
}

export async function removeValues(keys: WalkKey[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map(formatKey));
}

export async function removeAccountValues(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter(key => key.startsWith(`${KEY_PREFIX}${userId}.`));
  if (accountKeys.length > 0) await AsyncStorage.multiRemove(accountKeys);
}
