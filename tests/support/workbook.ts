import { strToU8, zipSync } from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const escaped = (text) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/**
 * An .xlsx file with these sheets, by name. A sheet is its rows, or the XML of them. A cell is text,
 * a number, a `Date` in UTC, `{ error }`, `{ formula, value }`, `{ iso }` or null. A sheet of null is a
 * chart. `hidden` numbers rows, and `merges` names ranges, of every sheet.
 */
export function workbookOf(
  sheets,
  { level = 6, date1904 = 'false', hidden = [], merges = [] } = {},
) {
  const strings = new Map();
  function cell(value, address) {
    if (value === null || value === '') return '';
    if (value instanceof Date) {
      const serial = value.getTime() / 86_400_000 + (date1904 !== 'false' ? 24_107 : 25_569);
      return `<c r="${address}" s="1"><v>${serial}</v></c>`;
    }
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    if (value.error) return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
    if (value.iso) return `<c r="${address}" s="1" t="d"><v>${value.iso}</v></c>`;
    if (value.formula)
      return `<c r="${address}"><f>${value.formula}</f><v>${value.value ?? ''}</v></c>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return `<c r="${address}" t="s"><v>${strings.get(value)}</v></c>`;
  }
  const row = (cells, index) =>
    `<row r="${index + 1}"${hidden.includes(index + 1) ? ' hidden="1"' : ''}>${cells.map((value, at) => cell(value, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;

  const names = Object.keys(sheets);
  const parts = {};
  const kindOf = (name) => (sheets[name] ? 'worksheet' : 'chartsheet');
  const merged = merges.map((range) => `<mergeCell ref="${range}"/>`).join('');
  names.forEach((name, index) => {
    if (!sheets[name]) return void (parts[`xl/chartsheets/sheet${index}.xml`] = '<chartsheet/>');
    const rows = typeof sheets[name] === 'string' ? sheets[name] : sheets[name].map(row).join('');
    parts[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet ${MAIN}><sheetData>${rows}</sheetData><mergeCells>${merged}</mergeCells></worksheet>`;
  });
  const each = (part) => names.map(part).join('');
  Object.assign(parts, {
    '[Content_Types].xml': '<Types/>',
    '_rels/.rels': `<Relationships><Relationship Id="r" Type="${RELATIONS}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><workbookPr date1904="${date1904}"/><sheets>${each(
      (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (name, index) =>
        `<Relationship Id="r${index}" Type="${RELATIONS}/${kindOf(name)}" Target="${kindOf(name)}s/sheet${index}.xml"/>`,
    )}${['styles', 'sharedStrings'].map((part) => `<Relationship Id="${part}" Type="${RELATIONS}/${part}" Target="${part}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${[...strings.keys()].map((text) => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`,
  });
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return zipSync(Object.fromEntries(files), { level, mtime: '2027-01-01' });
}
