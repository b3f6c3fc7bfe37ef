/** Reads the word lists, which are written as text to keep them compact. */

/** Entries are separated by commas or line breaks. */
export function list(text: string): string[] {
  return text
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean)
}

/** Groups end in semicolons. Search treats the entries of a group as one word. */
export function groups(text: string): string[][] {
  return text.split(';').map(list)
}
