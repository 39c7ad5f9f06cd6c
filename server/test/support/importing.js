import { strToU8, zipSync } from 'fflate';
import { startPractice } from './testServer';

export const csv = (...lines) => Buffer.from(lines.join('\r\n'));

const escaped = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/** A cell is text, a number, `{ days }` for a number formatted as a date, or `{ number, format }`. */
function cellXml(cell, address, formats) {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
  if (cell.format) return `<c r="${address}" s="${1 + formats.push(cell.format)}"><v>${cell.number}</v></c>`;
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" s="1"><v>${cell.days}</v></c>`;
}

const rowsXml = (rows, formats) =>
  rows
    .map((cells, row) => {
      const filled = cells.map((cell, column) =>
        cellXml(cell, String.fromCharCode(65 + column) + (row + 1), formats),
      );
      return `<row r="${row + 1}">${filled.join('')}</row>`;
    })
    .join('');

/** A workbook of sheets, each `{ name, rows, hidden }`. `rows` may also be their XML. The first may set `date1904`. */
export function xlsx(...sheets) {
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write) => sheets.map((sheet, index) => write(sheet, index + 1)).join('');
  const [{ date1904 }] = sheets;
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relation}">${date1904 ? `<workbookPr date1904="${date1904}"/>` : ''}<sheets>${each(
      ({ name = 'Sheet', hidden }, id) =>
        `<sheet name="${name}" sheetId="${id}"${hidden ? ' state="hidden"' : ''} r:id="r${id}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (_, id) => `<Relationship Id="r${id}" Type="${relation}/worksheet" Target="worksheets/${id}.xml"/>`,
    )}</Relationships>`,
  };
  const formats = [];
  const grids = sheets.map(({ rows }) => (Array.isArray(rows) ? rowsXml(rows, formats) : rows));
  const eachFormat = (write) => formats.map((code, index) => write(164 + index, code)).join('');
  const codes = eachFormat(
    (id, code) => `<numFmt numFmtId="${id}" formatCode="${escaped(code).replaceAll('"', '&quot;')}"/>`,
  );
  const styles = `<xf numFmtId="0"/><xf numFmtId="22"/>${eachFormat((id) => `<xf numFmtId="${id}"/>`)}`;
  parts['xl/styles.xml'] = `<styleSheet><numFmts>${codes}</numFmts><cellXfs>${styles}</cellXfs></styleSheet>`;
  for (const [index, grid] of grids.entries())
    parts[`xl/worksheets/${index + 1}.xml`] = `<worksheet><sheetData>${grid}</sheetData></worksheet>`;
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}

export async function allOf(list, query = {}) {
  const { items, nextCursor } = await list(query);
  return nextCursor ? [...items, ...(await allOf(list, { ...query, cursor: nextCursor }))] : items;
}

export function importingInto(api) {
  const upload = (kind) => (file, choices) => api.createImport({ kind, file, ...choices });
  return {
    importClients: upload('clients'),
    importVisits: upload('appointments'),
    names: async () => (await allOf(api.listClients)).map(({ fullName }) => fullName).sort(),
    /** A client, with the text of all their notes. */
    async clientNamed(name) {
      const client = (await allOf(api.listClients)).find(({ fullName }) => fullName === name);
      const notes = client && (await api.listNotes({ clientId: client.id })).items;
      return client && { ...client, notes: notes.map(({ body }) => body).join('\n') };
    },
    /** In order of start, each with its client's name. */
    async visits() {
      const names = new Map((await allOf(api.listClients)).map(({ id, fullName }) => [id, fullName]));
      return (await allOf(api.listAppointments)).map((visit) => ({
        ...visit,
        name: names.get(visit.clientId),
      }));
    },
  };
}

/** A London practice on Monday 10 June 2030, with the client Zoë Álvarez and the service Deep tissue. */
export async function startImporting(options) {
  const practice = await startPractice(options);
  return { ...practice, ...importingInto(practice.api) };
}
