const TAG_PATH_PATTERN = /^[\p{L}_](?:[\p{L}\p{N}_:./]|\[[\d, ]+\])*$/u;

/** True if `text` has the syntax of a path on some supported controller; a device code such as `=A1-B2` has not. */
export function isTagPath(text: string): boolean {
  return TAG_PATH_PATTERN.test(text);
}
