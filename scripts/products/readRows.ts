import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { readLabel } from '../../src/domain/labels/readLabel';
import { foldText } from '../../src/domain/text/foldText';

const COLUMN_NAMES = {
  barcode: ['barcode', 'ean', 'ean13', 'gtin', 'upc', 'streepjescode', 'code'],
  name: ['productname', 'productnaam', 'name', 'naam', 'product'],
  text: ['ingredients', 'ingredientstext', 'ingredienten', 'text', 'tekst'],
  language: ['language', 'lang', 'taal'],
};
const DELIMITERS = [',', ';', '\t', '|'];
/** The delimiters that also stand between ingredients. */
const LIST_SEPARATORS = [',', ';'];
const MOST_ROWS_ABOVE_HEADER = 20;
const MAX_ROWS = 5000;

export type Fields = Record<keyof typeof COLUMN_NAMES, string>;

/** `place` is the row as a spreadsheet counts it, or the line. */
export type Row = { place: string } & ({ fields: Fields } | { fault: string });

/** Of several headings that fit, the earliest name in the list wins. -1 when there is none. */
function columnOf(field: keyof Fields, headings: readonly string[]): number {
  const plain = headings.map((heading) => foldText(heading).replace(/[^a-z0-9]/g, ''));
  return plain.indexOf(COLUMN_NAMES[field].find((name) => plain.includes(name)) ?? '?');
}

const isHeader = (cells: readonly string[]): boolean =>
  columnOf('barcode', cells) >= 0 && columnOf('text', cells) >= 0;

function fieldReader(headings: readonly string[]): (cells: readonly string[]) => Fields {
  const columns = (['barcode', 'name', 'text', 'language'] as const).map((field) =>
    columnOf(field, headings),
  );
  return (cells) => {
    const [barcode = '', name = '', text = '', language = ''] = columns.map((column) =>
      cells[column]?.trim(),
    );
    return { barcode, name, text, language };
  };
}

const filledLength = (cells: readonly string[]): number =>
  cells.findLastIndex((cell) => cell.trim() !== '') + 1;

function withinLimit<Item>(rows: Item[]): Item[] {
  if (rows.length > MAX_ROWS)
    throw new Error(`The file has ${rows.length} rows, and at most ${MAX_ROWS} fit.`);
  return rows;
}

const foodIdsIn = (text: string): string[] => readLabel(text).foods.map(({ foodId }) => foodId);

/** `source` is the row as it stands in the file, quotes and all. */
interface CsvRecord {
  cells: string[];
  source: string;
}

function parseCsv(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors, meta }) {
      if (errors.length > 0)
        throw new Error(
          `Row ${records.length + 1} has a stray or unclosed quote, so the rest can't be read.`,
        );
      records.push({ cells: data, source: text.slice(start, meta.cursor) });
      start = meta.cursor;
    },
  });
  return records;
}

/** A list without quotes falls apart at its separators. Keeping its start could turn a red product green. */
function whyCutShort(
  { cells, source }: CsvRecord,
  header: readonly string[],
  delimiter: string,
): string | undefined {
  if (filledLength(cells) > filledLength(header)) return 'it has more cells than the header';
  const [listColumn, languageColumn] = [columnOf('text', header), columnOf('language', header)];
  const list = cells[listColumn] ?? '';
  const isQuoted = source.includes(`"${list.replaceAll('"', '""')}"`);
  // Between semicolons, a list of commas needs no quotes.
  if (isQuoted || list.includes(', ') || !LIST_SEPARATORS.includes(delimiter)) return undefined;

  const listed = foodIdsIn(list);
  const runOn = cells
    .filter((_, column) => column > listColumn && column !== languageColumn)
    .find((cell) => foodIdsIn(cell).some((foodId) => !listed.includes(foodId)));
  return runOn && `its list seems to go on in "${runOn.trim().slice(0, 40)}"`;
}

function csvRows(text: string): Row[] {
  // Ingredient lists are full of commas, so only the header can tell which separator the file uses.
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(text, { delimiter: candidate, preview: MOST_ROWS_ABOVE_HEADER }).data.some(isHeader),
  );
  if (!delimiter) {
    throw new Error(
      'No header row names the columns "barcode" and "text". The file must be CSV or JSON Lines; save a workbook as CSV first.',
    );
  }

  const records = parseCsv(text, delimiter);
  const headerIndex = records.findIndex(({ cells }) => isHeader(cells));
  const header = records[headerIndex]?.cells ?? [];
  const fieldsOf = fieldReader(header);
  const filled = records
    .map((record, index) => ({ ...record, place: `Row ${index + 1}` }))
    .filter(({ cells }, index) => index > headerIndex && filledLength(cells) > 0);
  return withinLimit(filled).map(({ place, ...record }) => {
    const cause = whyCutShort(record, header, delimiter);
    if (!cause) return { place, fields: fieldsOf(record.cells) };
    return { place, fault: `${cause}. Put the whole list in quotes, with no space before them` };
  });
}

/** A list of words counts. A nested record, as in some databases' `ingredients`, is a column to ignore. */
const isText = (value: unknown): boolean =>
  [value].flat().every((part) => !(part instanceof Object)) && String(value ?? '') !== '';

function jsonRow(line: string, place: string): Row {
  try {
    const entries = Object.entries(JSON.parse(line)).filter(([, value]) => isText(value));
    const cells = entries.map(([, value]) => String(value ?? ''));
    return { place, fields: fieldReader(entries.map(([key]) => key))(cells) };
  } catch {
    return { place, fault: 'it is not a JSON object' };
  }
}

/** The three that a Dutch or English spreadsheet saves in. */
function encodingOf(bytes: Buffer): string {
  if (isUtf8(bytes)) return 'utf-8';
  return bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'windows-1252';
}

/** The rows of a CSV or JSON Lines file. Throws when the file as a whole can't be read. */
export function readRows(bytes: Buffer): Row[] {
  // Unless it streams, Node 20 reads Windows-1252 as Latin-1, which loses curly quotes and dashes.
  const text = new TextDecoder(encodingOf(bytes)).decode(bytes, { stream: true }).replace(/\r\n?/g, '\n');
  if (!/^ *\{.*\}\s*$/m.test(text)) return csvRows(text);
  const lines = text.split('\n').map((line, index) => ({ line, place: `Line ${index + 1}` }));
  return withinLimit(lines.filter(({ line }) => line.trim())).map(({ line, place }) => jsonRow(line, place));
}
