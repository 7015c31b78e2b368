import { Parser } from 'htmlparser2';
import type { ReportProgress } from '../progress';

/** The text of the first element of each upper-case name, at any depth. */
type OfxFields = Map<string, string>;

export interface OfxTransaction {
  lineNumber: number;
  isPending: boolean;
  fields: OfxFields;
}

export interface OfxStatement {
  kind: 'bank' | 'card' | 'investment';
  lineNumber: number;
  fields: OfxFields;
  ledgerBalance: OfxFields;
  transactions: OfxTransaction[];
}

interface OfxDocument {
  statements: OfxStatement[];
  statuses: OfxFields[];
}

const STATEMENT_KINDS_BY_TAG = new Map<string, OfxStatement['kind']>([
  ['STMTRS', 'bank'],
  ['CCSTMTRS', 'card'],
  ['INVSTMTRS', 'investment'],
]);
const NESTED_AGGREGATE_TAGS = new Set(['STMTTRN', 'STMTTRNP', 'LEDGERBAL', 'STATUS']);
const CHUNK_LENGTH = 262_144;

/** Returns a function from an index of text to its line number. Indexes must not decrease between calls. */
function createLineCounter(text: string): (index: number) => number {
  let lineNumber = 1;
  let lineEndIndex = text.indexOf('\n');
  return (index) => {
    while (lineEndIndex !== -1 && lineEndIndex < index) {
      lineNumber++;
      lineEndIndex = text.indexOf('\n', lineEndIndex + 1);
    }
    return lineNumber;
  };
}

export function getField(fields: OfxFields, name: string): string {
  return fields.get(name)?.trim() ?? '';
}

/** Reads OFX 1 (SGML) and OFX 2 (XML) alike: a value is the text between its opening tag and the next tag. */
export async function parseOfx(text: string, reportProgress?: ReportProgress): Promise<OfxDocument> {
  const statements: OfxStatement[] = [];
  const statuses: OfxFields[] = [];
  const getLineNumber = createLineCounter(text);
  let fields: OfxFields = new Map();
  let fieldName: string | null = null;

  function openAggregate(tag: string): void {
    const lineNumber = getLineNumber(parser.endIndex);
    const kind = STATEMENT_KINDS_BY_TAG.get(tag);
    const statement = statements.at(-1);
    fields = new Map();
    if (kind) statements.push({ kind, lineNumber, fields, ledgerBalance: new Map(), transactions: [] });
    else if (tag === 'STATUS') statuses.push(fields);
    else if (tag === 'LEDGERBAL' && statement) statement.ledgerBalance = fields;
    else statement?.transactions.push({ lineNumber, isPending: tag === 'STMTTRNP', fields });
  }

  const parser = new Parser(
    {
      onopentagname(name) {
        const tag = name.toUpperCase();
        if (STATEMENT_KINDS_BY_TAG.has(tag) || NESTED_AGGREGATE_TAGS.has(tag)) openAggregate(tag);
        fieldName = fields.has(tag) ? null : tag;
        if (fieldName !== null) fields.set(fieldName, '');
      },
      ontext(content) {
        if (fieldName !== null) fields.set(fieldName, (fields.get(fieldName) ?? '') + content);
      },
      onclosetag(name) {
        fieldName = null;
        if (NESTED_AGGREGATE_TAGS.has(name.toUpperCase())) {
          fields = statements.at(-1)?.fields ?? new Map<string, string>();
        }
      },
    },
    { xmlMode: true },
  );
  for (let startIndex = 0; startIndex < text.length; startIndex += CHUNK_LENGTH) {
    if (startIndex > 0) await reportProgress?.(startIndex / text.length);
    parser.write(text.slice(startIndex, startIndex + CHUNK_LENGTH));
  }
  parser.end();
  return { statements, statuses };
}
