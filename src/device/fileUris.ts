const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the `file://` scheme without percent-decoding, so it needs the decoded path. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
