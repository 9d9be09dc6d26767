import type {Database} from '../database/database.ts';
import {DOCUMENT_PREFIXES, FIRST_DOCUMENT_NUMBER} from '../domain/documentNumbers.ts';
import {getLastVersion} from '../feed/changes.ts';

/** More documents of one kind than a business issues between two backups. */
const DOCUMENT_NUMBER_GAP = 1000;
/** More changes than a server records between two backups, imports included. */
const VERSION_GAP = 10_000_000;

interface DocumentCounter {
  businessId: string;
  prefix: string;
  lastNumber: number;
}

export interface Sequences {
  documentCounters: DocumentCounter[];
  lastVersion: number;
}

export function readSequences(database: Database): Sequences {
  return {
    documentCounters: database.listRows(
      'SELECT business_id AS businessId, prefix, last_number AS lastNumber FROM document_counters',
    ),
    lastVersion: getLastVersion(database),
  };
}

function skipDocumentNumbersAhead(database: Database, knownCounters: DocumentCounter[]): void {
  for (const {id: businessId} of database.listRows<{id: string}>('SELECT id FROM businesses')) {
    for (const prefix of DOCUMENT_PREFIXES) {
      const issuedNumbers = knownCounters
        .filter(counter => counter.businessId === businessId && counter.prefix === prefix)
        .map(counter => counter.lastNumber);
      database.run('INSERT OR REPLACE INTO document_counters (business_id, prefix, last_number) VALUES (?, ?, ?)', [
        businessId,
        prefix,
        Math.max(FIRST_DOCUMENT_NUMBER - 1, ...issuedNumbers) + DOCUMENT_NUMBER_GAP,
      ]);
    }
  }
}

/** A device never replaces a record with a lower version, so restored records must outrank the lost ones. */
function skipVersionsAhead(database: Database, lastKnownVersion: number): void {
  const offset = lastKnownVersion + VERSION_GAP;
  database.run('UPDATE changes SET version = version + ?', [offset]);
  database.run(`UPDATE sqlite_sequence SET seq = CAST(seq + ? AS INTEGER) WHERE name = 'changes'`, [offset]);
}

/** Moves document numbers and feed versions past those in `database` and in `laterSequences`, plus a gap. */
export function skipSequencesAhead(database: Database, laterSequences: Sequences[]): void {
  const knownSequences = [readSequences(database), ...laterSequences];
  database.runInTransaction(() => {
    skipDocumentNumbersAhead(
      database,
      knownSequences.flatMap(sequences => sequences.documentCounters),
    );
    skipVersionsAhead(database, Math.max(...knownSequences.map(sequences => sequences.lastVersion)));
  });
}
