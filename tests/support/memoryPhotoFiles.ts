import type { PhotoFiles } from '@/services/types/photoFiles';

export function createMemoryPhotoFiles(): PhotoFiles {
  const files = new Map<string, Uint8Array>();
  return {
    list: async () => [...files.keys()],
    has: async (name) => files.has(name),
    read: async (name) => files.get(name) ?? null,
    write: async (name, bytes) => void files.set(name, bytes.slice()),
    remove: async (name) => void files.delete(name),
    address: async (name) => (files.has(name) ? `memory:${name}` : null),
  };
}
