import { filetypeinfo } from 'magic-bytes.js';
import { isManifest } from '../transfer/backupFormat';
import type { ByteSource } from '../transfer/bytes';
import { RefusedBackup } from '../transfer/refusal';
import { listZip } from '../transfer/zipReader';
import { decodeText } from './decodeText';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { checkLimit, isFilled, type Pause, refuseSpreadsheet, type Worksheet } from './worksheet';

const OPENING_BYTES = 4096;
const CONTROLS = /[\0-\x08\x0e-\x19]/g;
/** About one random byte in twelve is a control character. */
const MOST_CONTROLS = 1 / 50;
/** Other signatures can begin a list too: "BMX bike" has that of a bitmap. */
const NEVER_TEXT = ['zip', 'xls', 'jpg', 'png', 'heif', 'webp'];
/** JSON, HTML, XML, RTF and PDF are text too. */
const MARKUP = /^\s*(\{\s*["\\]|\[\s*[{["]|<[?!a-z]|%PDF)/i;

async function readArchive(source: ByteSource, pause: Pause) {
  const entries = await listZip(source);
  const holds = (pattern: RegExp) => entries.some(({ name }) => pattern.test(name));
  if (entries.some(isManifest)) refuseSpreadsheet({ code: 'backup' });
  if (holds(/^(content\.xml|Index\/.*\.iwa|xl\/workbook\.bin)$/)) {
    refuseSpreadsheet({ code: 'otherSpreadsheet' });
  }
  if (!holds(/^xl\/workbook\.xml$/)) {
    refuseSpreadsheet({ code: 'otherFile', extension: holds(/^word\//) ? 'docx' : 'zip' });
  }
  checkLimit('bytes', source.size);
  return readWorkbook(source, entries, pause);
}

async function readWorksheets(source: ByteSource, pause: Pause): Promise<Worksheet[]> {
  const opening = await source.read(0, OPENING_BYTES);
  const text = decodeText(opening);
  const binary = (text.match(CONTROLS)?.length ?? 0) > Math.max(2, text.length * MOST_CONTROLS);
  const types = filetypeinfo(opening);
  const named = (name: string) => types.some(({ typename }) => typename === name);
  if (!binary && !MARKUP.test(text) && !NEVER_TEXT.some(named)) {
    checkLimit('bytes', source.size);
    return [await readCsv(decodeText(await source.read(0, source.size)), pause)];
  }

  if (named('zip')) return readArchive(source, pause);
  if (named('xls')) refuseSpreadsheet({ code: 'oldWorkbook' });
  if (types.some(({ mime }) => mime?.startsWith('image/'))) refuseSpreadsheet({ code: 'photo' });
  const extension = types[0]?.extension;
  return refuseSpreadsheet(extension ? { code: 'otherFile', extension } : { code: 'notASheet' });
}

/** The sheets of a CSV or .xlsx file that hold anything. Its bytes decide which it is, not its name. */
export async function readSpreadsheet(source: ByteSource, pause: Pause): Promise<Worksheet[]> {
  const worksheets = await readWorksheets(source, pause).catch((error: unknown) => {
    throw error instanceof RefusedBackup ? refuseSpreadsheet({ code: 'damaged' }) : error;
  });
  const filled = worksheets.filter(({ rows }) => rows.some(isFilled));
  return filled.length > 0 ? filled : refuseSpreadsheet({ code: 'empty' });
}
