/** Holds what a model wrote to the app's safety and tone rules. */
import { findHazard, findUnkindWording, foldText } from '@sunpatch/core'
import { UnusableAnswer } from './model'

/**
 * A user may call a room "Lazy corner", and a model may call it that too. A hazard gets no such
 * pass: repeated as a step, it is the model's advice.
 */
export function checkWording(written: readonly string[], userNames: readonly string[]): void {
  // Bleach in one step and vinegar in the next meet all the same, so the whole is read too.
  if ([...written, written.join('. ')].some(findHazard)) {
    throw new UnusableAnswer('The answer holds a hazard')
  }
  const excused = userNames.filter((name) => findUnkindWording(name)).map(foldText)
  for (const text of written) {
    const modelWords = excused.reduce((rest, name) => rest.replaceAll(name, 'it'), foldText(text))
    if (findUnkindWording(modelWords)) throw new UnusableAnswer('The answer is unkind')
  }
}
