import { filetypeinfo } from 'magic-bytes.js';
import memoizeOne from 'memoize-one';
import { isManifest } from '../transfer/backupFormat';
import type { ByteSource } from '../transfer/bytes';
import { RefusedBackup } from '../transfer/refusal';
import { listZip } from '../transfer/zipReader';
import { decodeText, readingsOf } from './codePages';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { checkLimit, isFilled, refuseSpreadsheet, type Worksheet } from './worksheet';

const OPENING_BYTES = 4096;
const CONTROLS = /[\0-\x08\x0e-\x19]/g;
/** About one random byte in twelve is a control character. */
const MOST_CONTROLS = 1 / 50;
/** Other signatures can begin a list too: "BMX bike" has that of a bitmap. */
const NEVER_TEXT = ['zip', 'xls', 'jpg', 'png', 'heif', 'webp'];
/** JSON, HTML, XML, RTF and PDF are text too. */
const MARKUP = /^\s*(\{\s*["\\]|\[\s*[{["]|<[?!a-z]|%PDF)/i;

export interface Spreadsheet {
  /** For text that is not Unicode: one of its accented words in each code page. */
  readings: ReturnType<typeof readingsOf>;
  /** The sheets that hold anything. */
  worksheets(codePage?: string): Worksheet[];
}

function withContent(worksheets: Worksheet[]) {
  const filled = worksheets.filter(({ rows }) => rows.some(isFilled));
  return filled.length > 0 ? filled : refuseSpreadsheet({ code: 'empty' });
}

async function readArchive(source: ByteSource): Promise<Spreadsheet> {
  const entries = await listZip(source).catch((error: unknown) => {
    throw error instanceof RefusedBackup ? refuseSpreadsheet({ code: 'damaged' }) : error;
  });
  const holds = (pattern: RegExp) => entries.some(({ name }) => pattern.test(name));
  if (entries.some(isManifest)) refuseSpreadsheet({ code: 'backup' });
  if (holds(/^(content\.xml|Index\/.*\.iwa|xl\/workbook\.bin)$/)) {
    refuseSpreadsheet({ code: 'otherSpreadsheet' });
  }
  if (!holds(/^xl\/workbook\.xml$/)) {
    refuseSpreadsheet({ code: 'otherFile', extension: holds(/^word\//) ? 'docx' : 'zip' });
  }
  checkLimit('bytes', source.size);
  const worksheets = withContent(await readWorkbook(await source.read(0, source.size), entries));
  return { readings: [], worksheets: () => worksheets };
}

/** A CSV or .xlsx file. Its bytes decide which it is, not its name. */
export async function readSpreadsheet(source: ByteSource, locale: string): Promise<Spreadsheet> {
  const opening = await source.read(0, OPENING_BYTES);
  const text = decodeText(opening);
  const binary = (text.match(CONTROLS)?.length ?? 0) > Math.max(2, text.length * MOST_CONTROLS);
  const types = filetypeinfo(opening);
  const named = (name: string) => types.some(({ typename }) => typename === name);
  if (!binary && !MARKUP.test(text) && !NEVER_TEXT.some(named)) {
    checkLimit('bytes', source.size);
    const bytes = await source.read(0, source.size);
    const read = (codePage?: string) => withContent([readCsv(decodeText(bytes, codePage))]);
    return { readings: readingsOf(bytes, locale), worksheets: memoizeOne(read) };
  }

  if (named('zip')) return readArchive(source);
  if (named('xls')) refuseSpreadsheet({ code: 'oldWorkbook' });
  if (types.some(({ mime }) => mime?.startsWith('image/'))) refuseSpreadsheet({ code: 'photo' });
  const extension = types[0]?.extension;
  return refuseSpreadsheet(extension ? { code: 'otherFile', extension } : { code: 'notASheet' });
}
