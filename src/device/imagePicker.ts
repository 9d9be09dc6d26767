import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type {ImagePicker, PickImagesResult} from './deviceServices';
import {permissions} from './permissions';

const MAX_DIMENSION_PIXELS = 2560;
const MAX_SELECTION_COUNT = 10;

// 'compatible' makes iOS transcode HEIC, which the server cannot decode, to JPEG.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PIXELS,
  maxHeight: MAX_DIMENSION_PIXELS,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function convertResponse(response: ImagePickerResponse): PickImagesResult {
  if (response.errorCode) {
    return {status: response.errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  const uris = (response.assets ?? []).flatMap(asset => asset.uri ?? []);
  return uris.length > 0 ? {status: 'picked', uris} : {status: 'cancelled'};
}

export const imagePicker: ImagePicker = {
  async pickImages(source) {
    if (source === 'library') {
      // The system photo picker needs no permission on either platform.
      return convertResponse(await launchImageLibrary({...OPTIONS, selectionLimit: MAX_SELECTION_COUNT}));
    }
    if ((await permissions.requestPermission('camera')) === 'denied') {
      return {status: 'denied'};
    }
    return convertResponse(await launchCamera({...OPTIONS, presentationStyle: 'fullScreen'}));
  },
};
