/** Steps for a task that the library does not have, by the kind of work that its verb names. */
import type { StepDraft } from '../domain/values'

function draft(text: string, minutes: number, visualImpact: number): StepDraft {
  return { text, minutes, visualImpact }
}

export const GENERAL_STEPS: readonly StepDraft[] = [
  draft('Go to where it happens', 1, 1),
  draft('Set out the first thing you need', 2, 1),
  draft('Do the easiest part', 3, 3),
  draft('Do the next part for five minutes', 5, 3),
  draft('Put back what you used', 2, 2),
]

interface KindOfWork {
  verbs: readonly string[]
  steps: readonly StepDraft[]
  /** Its steps make no sense for "clean my inbox". */
  needsCloth?: true
}

/** Where two kinds match at the same word, the earlier wins: "clean out" before "clean". */
export const STEPS_BY_VERB: readonly KindOfWork[] = [
  {
    verbs: [
      'sort',
      'organize',
      'organise',
      'declutter',
      'tidy',
      'clear',
      'clean out',
      'clean up',
      'go through',
      'purge',
      'arrange',
      'rearrange',
    ],
    steps: [
      draft('Choose one small part to start with', 1, 1),
      draft('Take out what can clearly go', 3, 4),
      draft('Group what is left, like with like', 5, 3),
      draft('Put one group where it belongs', 3, 3),
      draft('Set the maybes aside in one place', 2, 3),
    ],
  },
  {
    verbs: ['wash', 'clean', 'scrub', 'wipe', 'rinse', 'polish', 'dust', 'mop', 'soak'],
    needsCloth: true,
    steps: [
      draft('Set out a cloth and one cleaner that suits it', 2, 1),
      draft('Move whatever is in the way', 2, 2),
      draft('Clean the part that shows most', 4, 4),
      draft('Clean the part next to it', 5, 3),
      draft('Hang the cloth up to dry', 1, 1),
    ],
  },
  {
    verbs: [
      'fix',
      'repair',
      'mend',
      'replace',
      'install',
      'assemble',
      'build',
      'mount',
      'patch',
      'tighten',
      'paint',
      'sew',
    ],
    steps: [
      draft('Take a close look at the job', 2, 1),
      draft('Find the instructions, including any safety notes', 5, 1),
      draft('Gather the tools and parts in one spot', 4, 1),
      draft('Do the first part, or ask someone who knows how', 10, 3),
      draft('Put the tools back', 2, 2),
    ],
  },
  {
    verbs: ['unpack', 'unload', 'empty', 'put away'],
    steps: [
      draft('Take out the thing on top', 1, 1),
      draft('Put away five things that have a home', 4, 3),
      draft('Put away five more', 4, 3),
      draft('Gather what is left in one spot', 2, 3),
    ],
  },
  {
    verbs: ['pack', 'box up', 'bag up', 'store'],
    steps: [
      draft('Set out one open bag or box', 1, 1),
      draft('Jot down the things that matter most', 3, 1),
      draft('Put in the things you can see from here', 5, 3),
      draft('Fetch the rest of your list', 8, 3),
      draft('Close the bag or box', 1, 2),
    ],
  },
  {
    verbs: ['call', 'phone', 'ring', 'book', 'schedule', 'cancel', 'contact', 'ask'],
    steps: [
      draft('Find the number or the website', 2, 1),
      draft('Write one line about what you need', 2, 1),
      draft('Get in touch, with your line in front of you', 8, 1),
      draft('Note down what happens next', 1, 1),
    ],
  },
  {
    verbs: ['write', 'email', 'reply', 'text', 'message', 'draft'],
    steps: [
      draft('Open a blank page or message', 1, 1),
      draft('Write the main point in rough words', 3, 1),
      draft('Add whatever else it needs', 8, 1),
      draft('Read it through once', 2, 1),
    ],
  },
  {
    verbs: ['pay', 'renew', 'apply', 'submit', 'register', 'fill in', 'fill out'],
    steps: [
      draft('Open the bill, form or website', 2, 1),
      draft('Fetch the details that it asks for', 4, 1),
      draft('Fill in the parts that you know', 8, 1),
      draft('Send it, or note the one thing that it still needs', 2, 1),
    ],
  },
  {
    verbs: ['buy', 'order', 'shop', 'restock'],
    steps: [
      draft('Write down what you need', 2, 1),
      draft('Choose one place to get it', 2, 1),
      draft('Get the first one that is good enough', 10, 1),
      draft('Put it where you will use it', 2, 2),
    ],
  },
  {
    verbs: ['return', 'donate', 'drop off', 'give away', 'get rid', 'send back'],
    steps: [
      draft('Put it in a bag or box', 2, 3),
      draft('Look up where it goes', 3, 1),
      draft('Set it by the front door', 1, 2),
      draft('Take it along on your next trip out', 15, 3),
    ],
  },
]
