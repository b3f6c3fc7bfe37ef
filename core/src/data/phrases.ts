/** What Sunpatch says in a nudge and during a run, in each of its voices. */
import type { Voice } from '../domain/values'

/** A nudge can arrive at any hour and after any gap, so none speaks of either. */
export const NUDGE_PHRASES: Record<Voice, readonly string[]> = {
  soft: [
    'One small thing is plenty, if you feel like it.',
    'There is a tiny step here whenever you want it.',
    'You can start from right where you are sitting.',
    'However the room looks, you are welcome here.',
    'A slow breath, then maybe one cup to the sink.',
    'No hurry. We can do one little thing together.',
    'One clear corner can be a nice place to rest your eyes.',
    'Low on energy is fine. There are steps that size too.',
    'Be gentle with yourself. A minute counts.',
    'You deserve a comfortable spot. Shall we make a small one?',
    'Half done is a lovely amount.',
    'If now is a good moment, I have something easy.',
    'Rest is fine. So is one tiny step.',
    'You bring one minute, and I will do the choosing.',
    'A little patch of calm is close by.',
    'Just a warm hello, and a small step if you want one.',
  ],
  plain: [
    'One step is ready when you are.',
    'Got two minutes? That is enough.',
    'Pick up one thing. You can stop there.',
    'One cup to the sink is a start.',
    'Your next step is already picked.',
    'A five-minute reset is one tap away.',
    'Start small. Stop when you like.',
    'One piece of trash, one trash can.',
    'No plan needed. Just one step.',
    'There is a step you can do sitting down.',
    'Clear one small spot, if it suits you.',
    'Part of a task counts.',
    'Try one minute and see how it goes.',
    'Put one thing back where it lives.',
    'Good enough is the whole idea.',
    'Going to another room? Take one thing along.',
  ],
  playful: [
    'A mug near you would love a trip to the sink.',
    'Somewhere, a sock is hoping for a ride.',
    'Tiny adventure available. Pajamas welcome.',
    'The dust bunnies are open to negotiation.',
    'One spoon. That is the entire proposal.',
    'A cushion has put in a request for a fluff.',
    'Care for one song of puttering around?',
    'Now casting: one wrapper, for the role of trash.',
    'A sweater is daydreaming about its hanger.',
    'I found a step so small it fits in a pocket.',
    'Your table has a top. Shall we visit a corner of it?',
    'Two shoes are hoping to be reunited.',
    'The sponge says hello. It is not pushy.',
    'Special offer: do one thing, then sit back down.',
    'I would carry that cup myself, but I have no arms.',
    'Shall we make a sunny spot big enough for a cat?',
  ],
}

/** Shown under the timer, by what the user said gets in the way. */
export const COACHING_LINES: Record<
  Voice,
  Record<'starting' | 'choosing' | 'drifting', readonly string[]>
> = {
  soft: {
    starting: [
      'You are here, and that was the hard part.',
      'Slowly is a fine way to go.',
      'One small move is enough.',
    ],
    choosing: [
      'Nothing to decide. Just this one.',
      'Whatever is nearest is a good choice.',
      'The rest can wait quietly.',
    ],
    drifting: [
      'Your step is right here.',
      'Wandering is fine. I will keep your place.',
      'Gently, just this one thing.',
    ],
  },
  plain: {
    starting: ['Starting counts.', 'Do the first move only.', 'You can stop at any time.'],
    choosing: ['Just this step.', 'Take the nearest thing first.', 'Any order works.'],
    drifting: [
      'This is the step you are on.',
      'Other things can wait.',
      'Finish what is in your hands.',
    ],
  },
  playful: {
    starting: [
      'Look at you, already in motion.',
      'Snail speed is an official speed.',
      'No warm-up or cape required.',
    ],
    choosing: [
      'I did the picking. You get the glory.',
      'The nearest thing has volunteered.',
      'Eeny, meeny, this one.',
    ],
    drifting: [
      'The shiny thing will still be shiny later.',
      'I am saving your seat.',
      'Scenic routes end up here too.',
    ],
  },
}
