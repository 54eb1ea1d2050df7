const FALLBACK_NAME = 'file';

/** True for a file that another app shared, as opposed to a deep link. */
export function isFileUrl(url: string): boolean {
  return /^(content|file):\/\//i.test(url);
}

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // Some providers leave a literal "%" unescaped.
    return text;
  }
}

/**
 * A content URI need not contain a file name, so MainActivity appends the display name as the
 * fragment. The returned `name` never contains a path separator.
 */
export function parseFileUrl(url: string): { uri: string; name: string } {
  const [uri = url, fragment] = url.split('#');
  const [path = uri] = uri.split('?');
  const name =
    decodeComponent(fragment ?? path)
      .split(/[/\\]/)
      .pop() ?? '';
  return { uri, name: /^\.*$/.test(name) ? FALLBACK_NAME : name };
}
