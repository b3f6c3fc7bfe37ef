import type { LibraryStep } from '../../domain/library'

export function step(
  text: string,
  minutes: number,
  visualImpact: number,
  smaller: string,
  smallest: string,
): LibraryStep {
  return { text, minutes, visualImpact, smaller: [smaller, smallest] }
}
