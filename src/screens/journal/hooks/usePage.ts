import type { Page, Writer } from '@/application/journal/writer.types';
import { useLive } from '../../shared/hooks/useBoard';

/** One part of the page, so that a key renders only what it changes. */
export const usePage = <T>(writer: Writer, select: (page: Page) => T) =>
  useLive(writer.page, select);
