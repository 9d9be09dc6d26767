/// <reference lib="dom" />
import type {DocumentPicker, ImagePicker} from '../../src/device/deviceServices';
import {isDenied} from './previewState';

function chooseFiles(accept: string, allowsMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple: allowsMultiple});
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const previewImagePicker: ImagePicker = {
  async pickImages(source) {
    if (isDenied(source)) {
      return {status: 'denied'};
    }
    const files = await chooseFiles('image/*', source === 'library');
    const uris = files.map(file => URL.createObjectURL(file));
    return uris.length > 0 ? {status: 'picked', uris} : {status: 'cancelled'};
  },
};

export const previewDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles('.csv,.tsv,.txt,.xlsx', false);
    return file
      ? {status: 'picked', uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size}
      : {status: 'cancelled'};
  },
};
