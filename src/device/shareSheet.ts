import * as fs from '@dr.pogodin/react-native-fs';
import Share, {type ShareOptions} from 'react-native-share';
import {v4 as generateUuid} from 'uuid';

import type {ShareResult, ShareSheet} from './deviceServices';
import {convertPathToUri, convertUriToPath} from './fileUris';

// Without the `anchor` option the library centers the iPad popover in the presenting view. With it, the library
// looks the view up through the legacy UIManager, which has no views under the New Architecture.
async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

/** Recipients see the name of the file on disk, and Android's file provider serves only the cache directory. */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  const directory = `${fs.CachesDirectoryPath}/shared/${generateUuid()}`;
  const path = `${directory}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await fs.mkdir(directory);
  await fs.copyFile(convertUriToPath(uri), path);
  return convertPathToUri(path);
}

export const shareSheet: ShareSheet = {
  async shareFile({uri, fileName, mediaType, ...text}) {
    return openShareSheet({...text, url: await copyToCache(uri, fileName), type: mediaType});
  },
  shareText: text => openShareSheet({...text}),
};
