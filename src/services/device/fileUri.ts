const SCHEME = 'file://';

/** Some libraries answer with a bare path, which images and uploads refuse. */
export const toUri = (pathOrUri: string) =>
  pathOrUri.startsWith('/') ? SCHEME + pathOrUri : pathOrUri;
