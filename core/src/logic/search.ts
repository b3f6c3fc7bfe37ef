/** Finds library tasks for a title as someone would type it. */
import MiniSearch from 'minisearch'
import { stemmer } from 'stemmer'
import { LIBRARY } from '../data/library'
import type { LibraryTask } from '../domain/library'
import { foldText } from '../domain/text'

const MAX_RESULTS = 4
const MAX_LENGTH = 200

let index: MiniSearch<LibraryTask> | undefined

export function searchLibrary(text: string): LibraryTask[] {
  if (text.length > MAX_LENGTH) return []
  if (!index) {
    index = new MiniSearch({
      fields: ['title', 'alsoCalled'],
      processTerm: (term) => (term === 'the' ? null : stemmer(foldText(term))),
    })
    index.addAll(LIBRARY)
  }
  return index
    .search(text, { prefix: true, fuzzy: 0.2, combineWith: 'AND' })
    .slice(0, MAX_RESULTS)
    .flatMap(({ id }) => LIBRARY.find((task) => task.id === id) ?? [])
}
