const FILE_SCHEME = 'file://';

/** Encodes each segment, because `encodeURI` leaves "#" and "?" as they are. */
export function convertPathToUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUrlToPath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}
