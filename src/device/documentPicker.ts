import {errorCodes, isErrorWithCode, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import type {DocumentPicker} from './deviceServices';

const FALLBACK_FILE_NAME = 'import.csv';

function getSpreadsheetTypes(): string[] {
  // Android's document providers disagree about the media type of CSV and TSV files.
  return Platform.OS === 'ios'
    ? ['public.delimited-values-text', types.plainText, types.xlsx]
    : ['text/*', 'application/csv', types.xls, types.xlsx];
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({type: getSpreadsheetTypes()});
      const name = file.name ?? FALLBACK_FILE_NAME;
      const [copy] = await keepLocalCopy({files: [{uri: file.uri, fileName: name}], destination: 'cachesDirectory'});
      if (copy.status === 'error') {
        throw new Error(`Copying the picked document failed: ${copy.copyError}`);
      }
      return {status: 'picked', uri: copy.localUri, name, sizeBytes: file.size};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return {status: 'cancelled'};
      }
      throw error;
    }
  },
};
