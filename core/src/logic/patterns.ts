/** Builds patterns that match whole words, so that word lists stay readable as lists. */

export function anyOf(sources: readonly string[]): string {
  return `\\b(?:${sources.join('|')})\\b`
}

export function wordPattern(sources: readonly string[], flags?: string): RegExp {
  return new RegExp(anyOf(sources), flags)
}
