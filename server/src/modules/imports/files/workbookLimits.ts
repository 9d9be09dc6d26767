import type {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {fromBufferPromise as openArchive} from 'yauzl';
import {IMPORT_LIMITS} from '../../../domain/imports.ts';
import {ApiError} from '../../../http/apiError.ts';
import {createRowLimitError, MAX_SHEET_ROW_COUNT} from './sheet.ts';

const WORKSHEET_PATH_PATTERN = /worksheets\/[^/]+\.xml$/i;
/** Matches a row's end tag, or the start of a cell's value or inline text that is not empty. */
const ROW_TOKEN_PATTERN = /<\/(?:\w+:)?row>|<(?:\w+:)?[vt]>[^<]/g;
/** Longer than any token, so that one split between two chunks is still found. */
const MAX_TOKEN_LENGTH = 32;

/** Stops reading at the first row past the limit. Rows that only carry formatting do not count. */
async function assertRowCount(worksheetXml: Readable): Promise<void> {
  let rowCount = 0;
  let hasValue = false;
  let remainder = '';
  for await (const chunk of worksheetXml) {
    const text = remainder + (chunk as Buffer).toString('latin1');
    let remainderOffset = Math.max(0, text.length - MAX_TOKEN_LENGTH);
    for (const {0: token, index} of text.matchAll(ROW_TOKEN_PATTERN)) {
      const isRowEnd = token.startsWith('</');
      rowCount += Number(isRowEnd && hasValue);
      hasValue = !isRowEnd;
      remainderOffset = Math.max(remainderOffset, index + token.length);
    }
    if (rowCount > MAX_SHEET_ROW_COUNT) {
      throw createRowLimitError();
    }
    remainder = text.slice(remainderOffset);
  }
}

/** Streams the archive once, which takes a fraction of the time of parsing it. */
export async function assertWorkbookLimits(bytes: Buffer): Promise<void> {
  const archive = await openArchive(bytes);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) {
      throw new ApiError(413, 'too_large', `file exceeds unpackedBytes=${IMPORT_LIMITS.unpackedBytes}`);
    }
    // Every entry is read, because the stream fails when the entry is larger than it declares.
    const content = await archive.openReadStreamPromise(entry);
    await (WORKSHEET_PATH_PATTERN.test(entry.fileName) ? assertRowCount(content) : finished(content.resume()));
  }
}
