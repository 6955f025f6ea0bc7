const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a displayed address wrap before its domain or at punctuation in the name, not inside a word. */
export function formatEmailAddress(address: string): string {
  return address.replace(/@|[.+_](?=.*@)/g, `${ZERO_WIDTH_SPACE}$&`);
}
