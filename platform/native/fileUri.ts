export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs strips the scheme from a URI but does not decode it, so it is given paths. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}
