/** The fifteen onboarding questions. Keys and choice values are stored, so they never change. */
import { ROOM_NAMES } from './rooms'

export interface Question {
  asks: string
  /** What the answer changes. */
  why: string
  /** Label by stored value. */
  choices: Readonly<Record<string, string>>
  many?: true
}

/** The choice that rules out the others where several may be picked. */
export const NONE_OF_THESE = 'none'

export const QUESTIONS = {
  reason: {
    asks: 'What brings you here?',
    why: 'This picks your first tiny thing.',
    choices: { stuck: "I'm stuck", guests: 'Guests are coming', keepingUp: 'Keeping up' },
  },
  obstacle: {
    asks: 'What gets in the way?',
    why: "I'll know what to say while you clean.",
    choices: { starting: 'Starting', choosing: 'Choosing', drifting: 'Drifting off' },
  },
  energy: {
    asks: 'How is your energy on most days?',
    why: 'This sets how small the tasks are.',
    choices: {
      low: 'Running low',
      medium: 'Somewhere in the middle',
      high: 'Plenty, once I start',
    },
  },
  space: {
    asks: 'What is your living space?',
    why: 'The likeliest rooms come first.',
    choices: { oneRoom: 'One room', apartment: 'Apartment', house: 'House' },
  },
  household: {
    asks: 'Who else is there?',
    why: "Pick any. I'll add ideas that fit.",
    choices: { none: 'Just me', shared: 'Adults', kids: 'Kids', pets: 'Pets' },
    many: true,
  },
  reliefRoom: {
    asks: 'Where would relief help most?',
    why: "We'll begin there.",
    choices: ROOM_NAMES,
  },
  piles: {
    asks: 'What piles up?',
    why: 'Pick any. Those ideas go to the top.',
    choices: { dishes: 'Dishes', laundry: 'Laundry', trash: 'Trash', paper: 'Paper' },
    many: true,
  },
  body: {
    asks: 'What is hard on your body?',
    why: "Pick any. I'll suggest around it.",
    choices: {
      standing: 'Standing',
      bending: 'Bending',
      reaching: 'Reaching',
      lifting: 'Lifting',
      none: 'Nothing',
    },
    many: true,
  },
  senses: {
    asks: "Anything you'd rather avoid?",
    why: "Pick any. I'll leave it out of my ideas.",
    choices: { wetHands: 'Wet hands', smells: 'Smells', noise: 'Noise', none: 'Nothing' },
    many: true,
  },
  minutes: {
    asks: 'How long feels possible?',
    why: 'Plans start at this length.',
    choices: { '5': '5 minutes', '15': '15 minutes', '30': '30 minutes', '60': '60 minutes' },
  },
  enough: {
    asks: 'What is enough for a day?',
    why: "I'll tell you when you get there.",
    choices: { one: 'One thing', three: 'Three things', open: "I'll see" },
  },
  voice: {
    asks: 'How should I sound?',
    why: 'For nudges and cheering on.',
    choices: { soft: 'Soft', plain: 'Plain', playful: 'Playful' },
  },
  timers: {
    asks: 'How do timers feel?',
    why: 'I can keep the numbers small.',
    choices: { helpful: 'Helpful', stressful: 'Stressful' },
  },
  nudge: {
    asks: 'Want a kind nudge?',
    why: 'One a day at most.',
    choices: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening', none: 'No, thanks' },
  },
  spot: {
    asks: 'Where are you now?',
    why: 'Your first thing will be within reach.',
    choices: { bed: 'In bed', sofa: 'On the sofa', desk: 'At a desk', feet: 'On my feet' },
  },
} as const satisfies Record<string, Question>

export type QuestionKey = keyof typeof QUESTIONS
export type ChoiceOf<K extends QuestionKey> = keyof (typeof QUESTIONS)[K]['choices'] & string

export const QUESTION_KEYS = Object.keys(QUESTIONS) as QuestionKey[]
