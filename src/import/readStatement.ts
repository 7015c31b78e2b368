import { ensureString } from 'ensure-string';
import type { PickedFile } from '../platform/filePicker';
import { readCsv } from './csv/readCsv';
import { readOfx } from './ofx/readOfx';
import { readQif } from './qif/readQif';
import { refuseFile, type ReadOptions, type ReadResult } from './readResult';
import { MAX_FILE_MEGABYTES } from './statement';

const FORMAT_SAMPLE_LENGTH = 4096;
const OFX_PATTERN = /^\s*OFXHEADER\s*:|<\??OFX[\s>]/im;
const QIF_PATTERN = /^ *!(type *:|account *$|option:)|^D\d.*\n(.+\n)+\^ *$/im;
/** PDF, ZIP (which includes .xlsx) and HTML. */
const DOCUMENT_PATTERN = /^(%PDF|PK\p{Cc}|\s*<(!doctype html|html))/iu;
const MAX_CONTROL_CHARACTER_SHARE = 0.05;

function isPlainText(sample: string): boolean {
  const controlCharacterCount = sample.match(/[^\P{Cc}\t\n]/gu)?.length ?? 0;
  return !DOCUMENT_PATTERN.test(sample) && controlCharacterCount <= sample.length * MAX_CONTROL_CHARACTER_SHARE;
}

async function readText(text: string, options: ReadOptions): Promise<ReadResult> {
  const sample = text.trimStart().slice(0, FORMAT_SAMPLE_LENGTH);
  if (sample === '') return refuseFile({ kind: 'empty' });
  if (!isPlainText(sample)) return refuseFile({ kind: 'not_text' });
  if (OFX_PATTERN.test(sample)) return readOfx(text, options);
  return QIF_PATTERN.test(sample) ? readQif(text, options) : readCsv(text, options);
}

/** Reads a CSV, OFX or QIF file, recognized from its content. Every account of a returned statement has a row. */
export async function readStatement(file: PickedFile, options: ReadOptions): Promise<ReadResult> {
  if (file.byteCount > MAX_FILE_MEGABYTES * 2 ** 20) return refuseFile({ kind: 'too_large' });
  // Decodes as UTF-16 after its byte order mark, as UTF-8 if the bytes are valid UTF-8, and otherwise as Windows-1252.
  const text = ensureString(await file.readBytes());
  const result = await readText(text.replace(/\r\n?/g, '\n'), options);
  if (result.outcome !== 'import') return result;

  const { statement, csvLayout } = result;
  const accounts = statement.accounts.filter((account) => account.rows.length > 0);
  if (accounts.length > 0) return { ...result, statement: { ...statement, accounts } };
  return { ...refuseFile({ kind: 'no_rows', firstSkippedLine: statement.skippedLines[0] ?? null }), csvLayout };
}
