import type { MediaStore } from '@/adapters/media-store/types';

export type FakeMediaStore = MediaStore;

export function createFakeMediaStore(): FakeMediaStore {
  return {};
}
