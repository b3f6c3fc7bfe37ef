/** What each kind of run is called, and the line that it opens with. */
import type { RunMode } from '@sunpatch/core'

export const RUN_WORDS: Record<RunMode, { title: string; opening?: string }> = {
  first: { title: 'One tiny thing' },
  cantStart: { title: "Can't start?" },
  oneKind: {
    title: 'One kind at a time',
    opening: 'Stay in the room you are in. Look for just this, and let the rest blur.',
  },
  reset: { title: 'Five-minute reset', opening: 'Three quick things. Any one of them is a win.' },
  panic: {
    title: 'Panic button',
    opening: 'Take a breath. These five make the biggest difference.',
  },
  panicTimed: { title: 'Panic clean mode' },
  plan: { title: "Today's plan" },
}
