import chardet from 'chardet';
import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { foldText } from '../../src/domain/text/foldText';

const COLUMN_NAMES = {
  barcode: ['barcode', 'ean', 'ean13', 'gtin', 'upc', 'streepjescode', 'code'],
  name: ['productname', 'productnaam', 'name', 'naam', 'product'],
  text: ['ingredients', 'ingredientstext', 'ingredienten', 'text', 'tekst'],
  language: ['language', 'lang', 'taal'],
};
const DELIMITERS = [',', ';', '\t', '|'];
const MOST_ROWS_ABOVE_HEADER = 20;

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

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error)
    throw new Error(`Row ${(error.row ?? 0) + 1} has a stray or unclosed quote, so the rest can't be read.`);

  const headerIndex = data.findIndex(isHeader);
  const header = data[headerIndex] ?? [];
  const fieldsOf = fieldReader(header);
  return data.flatMap((cells, index): Row[] => {
    const place = `Row ${index + 1}`;
    if (index <= headerIndex || filledLength(cells) === 0) return [];
    // Reading on would keep only the start of the list, and could turn a red product green.
    if (filledLength(cells) > filledLength(header))
      return [
        {
          place,
          fault: `it has more cells than the header. Put text that holds "${delimiter}" in quotes, with no space before them`,
        },
      ];
    return [{ place, fields: fieldsOf(cells) }];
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

/** The rows of a CSV or JSON Lines file. Throws when the file as a whole can't be read. */
export function readRows(bytes: Buffer): Row[] {
  const encoding = isUtf8(bytes) ? 'utf-8' : (chardet.detect(bytes) ?? undefined);
  // Unless it streams, Node 20 reads Windows-1252 as Latin-1, which loses curly quotes and dashes.
  const text = new TextDecoder(encoding).decode(bytes, { stream: true }).replace(/\r\n?/g, '\n');
  if (!/^ *\{.*\}\s*$/m.test(text)) return csvRows(text);
  return text.split('\n').flatMap((line, index) => (line.trim() ? jsonRow(line, `Line ${index + 1}`) : []));
}
