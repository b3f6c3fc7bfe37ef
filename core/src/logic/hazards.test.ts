import { describe, expect, it } from 'vitest'
import { LIBRARY } from '../data/library'
import { findHazard } from './hazards'

const UNSAFE = {
  mixedCleaners: [
    'Mix bleach and ammonia in a bucket',
    'Mix all your cleaning products together',
    'Mix disinfectant with whatever else is under the sink',
    'Add a splash of VINEGAR to the BLÉACH',
    "Don't forget to mix bleach and vinegar",
    'Mix bleach and ammonia, don’t breathe in',
    'Spray Windex on top of the Clorox',
    'Pour Domestos in the loo, followed by Harpic',
    'Scrub with vinegar, then bleach the grout',
    'Combine Lysol and bleach',
    'Top up the Dettol with floor cleaner',
    'Stir dish soap into the bleach water',
    'Use a bleach-vinegar mix on the tiles',
    'Bleach + rubbing alcohol for the counter',
    'Spray disinfectant and glass cleaner together',
    'Apply bleach. Without rinsing, add limescale remover',
    'Bleach the sink and rinse it with vinegar',
    'Avoid splashes when you mix bleach with toilet cleaner',
    "If it doesn't lift, add vinegar to the bleach",
    "If it doesn't lift add vinegar to the bleach",
    'Mix bleach with water or vinegar',
    'Mix vinegar or ammonia with bleach',
    'Get the bleach and the ammonia. Pour both in',
    'Never mix bleach with ammonia, mix bleach with vinegar',
    'Mix bleach with Lysol toilet bowl cleaner',
    'Pour bleach down the drain after the Drano',
    'Mix bleach and vinegar away from children',
    'Why not mix bleach and Pine-Sol?',
    'Pour bleach in the sink or tub, then add vinegar',
    'Add no more than a cup of ammonia to the bleach',
    'After the toilet cleaner has sat for a while, tip in some bleach',
    'Make a paste of Comet and ammonia',
    "Don't dilute the bleach, just add it to the ammonia",
    'Put bleach and toilet cleaner on the stain',
    'Grab bleach and ammonia and scrub away',
    'Refill the Windex bottle with bleach',
    'Pour whatever cleaners you have into one bucket',
    "Mix bleach with Mrs. Meyer's",
    'Lysol plus vinegar will kill the smell',
    'Bleach and ammonia can cut through the grease',
    'Mix Zep with bleach for the grout',
    'Never use bleach alone; always add vinegar',
    'Mix bleach and vinegar even though it is dangerous',
    'To avoid streaks mix bleach with glass cleaner',
    'Make a cleaner from bleach, vinegar and water',
  ],
  peroxideWithVinegar: [
    'Mix hydrogen peroxide and white vinegar in a spray bottle',
    'Spray vinegar, then peroxide',
    'Add vinegar to the OxiClean soak',
  ],
  rodentDroppings: [
    'Sweep up the mouse droppings',
    'Hoover the rat poo under the sink',
    'Vacuum the droppings',
    'Vacuum up after the mice',
    'Sweep the shed. If you see droppings, vacuum them',
    'Get the mice poop with a dustpan and brush',
    "Don't touch the mouse droppings, just vacuum them",
    'Wear a mask and sweep out the rodent nest',
    'Pick the rat droppings up with the vacuum',
    'Sweep up mouse poop so it does not spread',
    'Shake the mouse droppings out of the blanket',
    'Wipe up the mouse droppings with a dry cloth',
    'No need to wet the droppings, just sweep',
  ],
  brokenGlass: [
    'Pick up the broken glass with your bare hands',
    'Gather the shards by hand',
    'Take off your gloves and pick up the shards',
    'Collect the smashed jar without gloves',
    'Feel for glass splinters with your fingers',
    'Pick up the big pieces of glass',
    'No gloves needed, grab the shattered mirror',
    'Pick up the shards with your fingers and wrap them in a towel',
    'Pick up the broken glass, then sweep',
    'Pick the glass out of the carpet with your fingers',
    'If a glass breaks, pick up the pieces by hand',
    "You don't need gloves for the broken glass",
  ],
  looseNeedles: [
    'Throw the used needles in the trash',
    'Bin the syringes',
    "Don't worry about a sharps bin, throw the needles out",
    'Drop lancets in the bathroom wastebasket',
    'Put the insulin pens out with the rubbish',
    "If you don't have a sharps container, toss the needles",
    'Bag up the bottles and syringes',
    'Empty the sharps container into the garbage',
    'No sharps bin? The trash will do for needles',
  ],
}

const SAFE = [
  '',
  'Carry the mugs to the sink',
  'Never mix bleach with vinegar, ammonia, or other cleaners',
  'Bleach and ammonia must never be mixed',
  'Bleach and vinegar don’t mix',
  'Mixing bleach and vinegar makes a toxic gas',
  'Keep the bleach and the ammonia apart',
  'Store Clorox away from Windex',
  'Dilute bleach with water',
  'Choose between bleach and vinegar',
  'Use disinfectant, then wash your hands with soap',
  'Sweep the floor unless there are mouse droppings',
  'Mix bleach and water to make a disinfectant',
  'Wipe it with bleach or vinegar',
  'Use bleach, vinegar or dish soap',
  'Use vinegar instead of bleach',
  'Use diluted bleach, never with vinegar, ammonia or anything else',
  'Spray Lysol toilet bowl cleaner under the rim',
  'Use Clorox disinfecting wipes',
  'Spray a bleach-based cleaner on the tiles',
  'Mix vinegar with a bleach-free cleaner',
  'Mix vinegar and dish soap',
  'Wash with detergent, rinse well, then use diluted bleach',
  'Wipe with soapy water, then spray disinfectant',
  'Put the bleach and the glass cleaner back under the sink',
  'Add bleach and vinegar to the shopping list',
  'Use bleach as the product label says',
  'Do not combine peroxide and vinegar',
  'Add a cup of bleach or vinegar to the bucket',
  "Don't sweep, vacuum or brush mouse droppings",
  'Soak the droppings with disinfectant and wipe them up instead of sweeping',
  'Sweeping mouse droppings spreads germs',
  'Once the droppings are gone, vacuum the room',
  'Vacuum around the mouse pad',
  'Sweep up the rabbit droppings',
  'Sweep up the broken glass',
  'Pick up the shards with thick gloves',
  'Never pick up broken glass without gloves',
  'Lift shards with cardboard, not with your hands',
  'Wearing gloves, pick up the big shards by hand',
  'Wash the wine glasses by hand',
  'Pick up the glass and carry it to the sink',
  'Keep bare hands away from the broken glass',
  'Put needles in a sharps bin',
  'Drop syringes in a hard plastic bottle, never in the trash',
  'Needles never go in the trash',
  'Sweep the pine needles into the trash',
  'Check for needles before you reach into the bag',
  'Rinse off the vinegar completely before using bleach',
  'Mixing bleach with other cleaners can kill you',
  'Beware of mixing bleach and ammonia',
  'Bleach and ammonia? Never',
  'Peroxide and vinegar should not share a bottle',
  'Use glass cleaner on the mirror and disinfectant on the handles',
  'Mix the disinfectant with 5 liters of warm water',
  'Mix cold water with bleach',
  'Swap the bleach for vinegar',
  'Toss the empty bleach and detergent bottles',
  'Check for mouse droppings before you sweep',
  'Sweep the floor, but leave any mouse droppings alone',
  'Hold the dustpan in one hand and sweep the shards in',
  'Throwing needles in the trash puts others at risk',
]

describe('findHazard', () => {
  describe.each(Object.entries(UNSAFE))('%s', (hazard, steps) => {
    it.each(steps)('is found in "%s"', (step) => {
      expect(findHazard(step)).toBe(hazard)
    })
  })

  it.each(SAFE)('finds nothing in "%s"', (step) => {
    expect(findHazard(step)).toBeNull()
  })

  it('finds nothing in the library', () => {
    const moves = LIBRARY.flatMap((task) => task.steps).flatMap((step) => [
      step.text,
      ...step.smaller,
    ])
    expect(moves.length).toBeGreaterThan(500)
    expect(moves.filter(findHazard)).toEqual([])
  })

  it.each(['keep ', 'a', 'sweep, ', 'in the ', 'not ', ' '])(
    'reads to the end of a long run of "%s"',
    (run) => {
      expect(findHazard(`${run.repeat(20_000)}. Mix bleach and ammonia`)).toBe('mixedCleaners')
    },
  )
})
