import {useAppSelector} from '../../hooks/useStore';
import type {CollectionName, RecordTypes} from '../../sync/records';
import {selectRecord, selectRecords} from './selectors';

export function useRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useAppSelector(state => selectRecord(state, collectionName, id));
}

export function useRecords<Name extends CollectionName>(collectionName: Name): readonly RecordTypes[Name][] {
  return useAppSelector(state => selectRecords(state, collectionName));
}
