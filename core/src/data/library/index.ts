import type { LibraryTask } from '../../domain/library'
import { KITCHEN } from './kitchen'

/** The household tasks that come with the app. */
export const LIBRARY: readonly LibraryTask[] = [...KITCHEN]
