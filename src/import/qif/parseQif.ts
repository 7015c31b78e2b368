import { forEachBatch, type ReportProgress } from '../progress';

export interface QifRecord {
  lineNumber: number;
  /** In file order. code is the first character of the line. */
  fields: { code: string; value: string }[];
}

export interface QifSection {
  /** The lower-case text after `!Type:`, or `account` for an account list. */
  type: string;
  /** From the `!Account` record that precedes the section. */
  accountName: string | null;
  records: QifRecord[];
}

interface QifDocument {
  sections: QifSection[];
  /** The last record, if no `^` follows it. It is also in its section. */
  unterminatedRecord: QifRecord | null;
}

export function getValue(record: QifRecord, code: string): string {
  return record.fields.find((field) => field.code === code)?.value ?? '';
}

function getNextAccountName(section: QifSection): string | null {
  const accountRecord = section.type === 'account' ? section.records.at(-1) : undefined;
  return accountRecord ? getValue(accountRecord, 'N') || null : section.accountName;
}

export async function parseQif(text: string, reportProgress?: ReportProgress): Promise<QifDocument> {
  // Some banks write no `!Type` line.
  let section: QifSection = { type: 'bank', accountName: null, records: [] };
  const qif: QifDocument = { sections: [section], unterminatedRecord: null };
  let lineNumber = 0;

  function readLine(line: string): void {
    lineNumber++;
    if (/^!(type|account)/i.test(line)) {
      const type = line.replace(/^!(type\s*:?\s*)?/i, '').toLowerCase();
      section = { type, accountName: getNextAccountName(section), records: [] };
      qif.sections.push(section);
      qif.unterminatedRecord = null;
    } else if (line.startsWith('^')) {
      qif.unterminatedRecord = null;
    } else if (/^[A-Z$]/i.test(line)) {
      if (qif.unterminatedRecord === null) {
        qif.unterminatedRecord = { lineNumber, fields: [] };
        section.records.push(qif.unterminatedRecord);
      }
      qif.unterminatedRecord.fields.push({ code: line.charAt(0).toUpperCase(), value: line.slice(1).trim() });
    }
  }

  await forEachBatch(text.split('\n'), reportProgress, (lines) => {
    for (const line of lines) readLine(line.trim());
  });
  return qif;
}
