import {isAscii} from 'node:buffer';
import iconv from 'iconv-lite';
import {IMPORT_ENCODINGS, type ImportEncoding} from '../../../domain/imports.ts';
import type {TextReading} from '../schemas.ts';
import {runChildProcess} from './childProcess.ts';
import {createUnreadableFileError, hasUndefinedCharacter} from './sheet.ts';

const DETECTOR_URL = new URL('./encodingProcess.js', import.meta.url);
/** What Excel on Windows writes, by the detector's names: CSV UTF-8, Unicode Text, plain CSV and MS-DOS CSV. */
const EXCEL_ENCODINGS = ['utf-8', 'utf-16', 'cp1252', 'cp437', 'cp850'];
/** The detector scores code pages almost equally, so another must beat the usual one, Windows-1252, by this factor. */
const MIN_CONFIDENCE_RATIO = 1.1;
const NON_ASCII_BYTES = Array.from({length: 0x80}, (_value, index) => 0x80 + index);
const CELL_DELIMITERS = '\t\n\r,;|"';
const WORD_DELIMITERS = `${CELL_DELIMITERS} `;
const MAX_WORD_LENGTH = 40;

interface Detection {
  encoding: string | null;
  confidence: number;
}

export interface DecodedText {
  text: string;
  /** Absent when the bytes identify their encoding: ASCII, UTF-8 or UTF-16. */
  encoding?: ImportEncoding;
  readings: TextReading[];
}

/** Returns the first cell or word with each non-ASCII byte value, so every character that an encoding affects appears. */
function listSamples(bytes: Buffer, delimiters: string): Buffer[] {
  const delimiterBytes = new Set<number | undefined>([...Buffer.from(delimiters), undefined]);
  const offsets = NON_ASCII_BYTES.map(byte => bytes.indexOf(byte)).toSorted((left, right) => left - right);
  const samples: Buffer[] = [];
  let end = 0;
  for (const offset of offsets) {
    if (offset >= end) {
      const start = bytes.subarray(0, offset).findLastIndex(byte => delimiterBytes.has(byte)) + 1;
      end = offset;
      while (!delimiterBytes.has(bytes[end])) {
        end++;
      }
      samples.push(bytes.subarray(start, end));
    }
  }
  return samples;
}

/** The detector gets only the samples, because thousands of ASCII rows would outweigh them. */
async function detectEncoding(bytes: Buffer): Promise<string> {
  const sampleBytes = Buffer.concat(listSamples(bytes, CELL_DELIMITERS).flatMap(cell => [cell, Buffer.from(' ')]));
  const input = {bytes: sampleBytes, includeEncodings: EXCEL_ENCODINGS};
  const [detections = []] = await runChildProcess<Detection[]>(DETECTOR_URL, input);
  const [best] = detections;
  if (!best?.encoding) {
    throw createUnreadableFileError('the content is binary');
  }
  const windows = detections.find(({encoding}) => encoding === 'cp1252');
  return windows && best.confidence <= windows.confidence * MIN_CONFIDENCE_RATIO ? 'windows-1252' : best.encoding;
}

/** Returns the distinct readings of the file's sample words, the one under `usedEncoding` first. Omits wholly invalid ones. */
function listReadings(bytes: Buffer, usedEncoding: ImportEncoding): TextReading[] {
  const words = listSamples(bytes, WORD_DELIMITERS).map(word => word.subarray(0, MAX_WORD_LENGTH));
  const readings = [usedEncoding, ...IMPORT_ENCODINGS].map(encoding => ({
    encoding,
    words: words.map(word => iconv.decode(word, encoding)),
  }));
  const keys = readings.map(reading => reading.words.join());
  return readings
    .filter((_reading, index) => keys.indexOf(keys[index] ?? '') === index)
    .filter((reading, index) => index === 0 || !reading.words.every(hasUndefinedCharacter));
}

/**
 * A file in a single-byte code page does not say which one, and no detector can tell: byte 0xAB is
 * "½" in MS-DOS and "«" in Windows. `readings` lets the user check the file's own words before saving.
 */
export async function decodeText(bytes: Buffer, chosenEncoding: ImportEncoding | undefined): Promise<DecodedText> {
  if (isAscii(bytes)) {
    return {text: bytes.toString(), readings: []};
  }
  const encodingName = chosenEncoding ?? (await detectEncoding(bytes));
  const text = iconv.decode(bytes, encodingName);
  const encoding = chosenEncoding ?? IMPORT_ENCODINGS.find(name => name === encodingName && name !== 'utf-8');
  return {text, encoding, readings: encoding ? listReadings(bytes, encoding) : []};
}
