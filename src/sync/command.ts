import type {TFunction} from 'i18next';
import type {IconName} from '../device/deviceServices';
import type {CollectionName, RecordTypes} from './records';

export interface CommandRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
  /** A file in `FileStorage`, sent as the multipart field `file` and removed with the entry. */
  attachmentPath?: string;
}

export interface CommandMeta {
  userId: string;
  /** When the user made the edit, by the corrected clock. */
  occurredAt: string;
}

export interface RecordReader {
  find<Name extends CollectionName>(collectionName: Name, id: string): RecordTypes[Name] | undefined;
}

/** The server's records with the earlier commands applied. */
export interface RecordView extends RecordReader {
  /** Adds a record unless the server already has it. */
  insert<Name extends CollectionName>(collectionName: Name, record: Omit<RecordTypes[Name], 'version'>): void;
  /** Replaces fields of a record. Does nothing when the record is absent. */
  update<Name extends CollectionName>(
    collectionName: Name,
    id: string,
    getFields: (record: RecordTypes[Name]) => Partial<RecordTypes[Name]>,
  ): void;
}

/** A stock change shown beside the server's figure until the server has posted it. */
export interface PendingStockDelta {
  productId: string;
  locationId: string;
  delta: number;
}

/** An edit that can be made offline. Its `type` and payload are a stored format. */
export interface CommandDefinition<Payload = unknown> {
  type: string;
  buildRequest(payload: Payload, meta: CommandMeta): CommandRequest;
  /** The records that are marked "Pending sync". A later command that names one waits for this one. */
  getWrittenIds(payload: Payload): string[];
  /** Pure. Predicts the server's result, and changes nothing when the record already holds it. */
  apply?(view: RecordView, payload: Payload, meta: CommandMeta): void;
  /** Like `apply`, for records other than the one that the server answers with. It lasts until the next pull. */
  applyToRelated?(view: RecordView, payload: Payload, meta: CommandMeta): void;
  getStockDeltas?(payload: Payload): PendingStockDelta[];
  /** The row on the Sync screen. */
  describe(payload: Payload, records: RecordReader, t: TFunction): {icon: IconName; title: string};
  /** For a refusal that the user can overrule: the question, and the payload to send after a yes. */
  getConfirmation?(payload: Payload, problemCode: string, t: TFunction): {label: string; payload: Payload} | undefined;
}

export interface Command<Payload = unknown> {
  definition: CommandDefinition<Payload>;
  payload: Payload;
}

export interface CommandCreator<Payload> {
  (payload: Payload): Command<Payload>;
  definition: CommandDefinition<Payload>;
}

export function defineCommand<Payload>(definition: CommandDefinition<Payload>): CommandCreator<Payload> {
  return Object.assign((payload: Payload) => ({definition, payload}), {definition});
}
