import type { LibraryTask } from '../../domain/library'
import { step } from './step'

export const PLANTS: readonly LibraryTask[] = [
  {
    id: 'water-the-plants',
    title: 'Water the plants',
    rooms: ['living', 'desk'],
    topics: ['plants'],
    commonness: 2,
    repeatDays: 7,
    goodEnough: 'the thirstiest plant has had a drink',
    demands: ['standing'],
    alsoCalled: [
      'water houseplants',
      'water flowers',
      'feed the plants',
      'water orchids and succulents',
      'watering',
    ],
    steps: [
      step('Feel the soil in each plant pot', 1, 2, 'Feel one pot', 'Look at one plant'),
      step('Water the plants with dry soil', 4, 2, 'Water one plant', 'Fill a cup with water'),
      step(
        'Tip out any water standing in the plant saucers',
        2,
        1,
        'Empty one saucer',
        'Check one saucer',
      ),
    ],
  },
  {
    id: 'groom-the-plants',
    title: 'Spruce up the plants',
    rooms: ['living'],
    topics: ['plants'],
    commonness: 1,
    repeatDays: 30,
    goodEnough: 'you see more green than brown',
    demands: [],
    alsoCalled: ['prune houseplants', 'trim plants', 'dust plant leaves', 'throw out dead flowers'],
    steps: [
      step('Pinch the dead leaves off your plants', 2, 3, 'Pinch off one leaf', 'Choose one plant'),
      step('Toss the wilted cut flowers', 2, 4, 'Pull out one stem', 'Bring the vase closer'),
      step('Dust the biggest plant leaves', 3, 2, 'Dust one leaf', 'Find a soft cloth'),
    ],
  },
  {
    id: 'repot-a-plant',
    title: 'Repot a plant',
    rooms: ['other'],
    topics: ['plants'],
    commonness: 1,
    goodEnough: 'the roots are covered and watered',
    demands: ['lifting', 'wetHands'],
    alsoCalled: [
      'repotting plants',
      'pot up cuttings',
      'transplant seedlings',
      'change plant soil',
    ],
    steps: [
      step('Spread out old paper for repotting', 1, 1, 'Lay down one sheet', 'Choose a spot'),
      step(
        'Scoop potting mix into a bigger pot, in gloves',
        3,
        1,
        'Find a pot with a hole',
        'Put on gloves',
      ),
      step(
        'Settle one plant into fresh soil and water well',
        7,
        1,
        'Loosen the old pot',
        'Set the plant by the new pot',
      ),
    ],
  },
]
