import type { ByteSink } from '@/domain/transfer/bytes';
import type { FileExchange, FileType } from '@/services/types/fileExchange';
import { Stopped } from './task';

/** Writes a file and gives it to the user, whole or not at all. */
export async function handOver<T>(
  files: FileExchange,
  name: string,
  type: FileType,
  write: (sink: ByteSink) => Promise<T>,
) {
  const file = await files.create(name, type);
  if (!file) throw new Stopped();
  try {
    const written = await write(file.append);
    const handed = await file.handOver();
    if (!handed) throw new Stopped();
    return [written, handed] as const;
  } catch (error) {
    await file.discard().catch(() => {});
    throw error;
  }
}
