import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
/** chardet gives 10 to an encoding that the bytes merely do not rule out. */
const SOME_EVIDENCE = 10;
const SAMPLE_BYTES = 8192;

/** Text saved as UTF-8, UTF-16 or Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  // chardet is too slow for a whole file, and ASCII tells it nothing.
  const first = bytes.findIndex((byte) => byte > 0x7f || byte === 0);
  const start = first < SAMPLE_BYTES / 2 ? 0 : first;
  const match = analyse(bytes.subarray(start, start + SAMPLE_BYTES)).find(
    ({ name, confidence }) => UNICODE.includes(name) && confidence > SOME_EVIDENCE,
  );
  return legacyHookDecode(bytes, match?.name ?? 'windows-1252');
}
