import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { LIBRARY } from '../data/library'
import { searchLibrary, warmSearch } from './search'

fc.configureGlobal({ seed: 1 })

const idsFor = (text: string) => searchLibrary(text).map((task) => task.id)

const BEST_MATCHES = {
  'plain titles': {
    laundry: 'wash-a-load',
    dishes: 'do-the-dishes',
    vacuum: 'vacuum-the-floor',
    clean: 'tidy-the-whole-home',
    'clean house': 'tidy-the-whole-home',
    'clean room': 'tidy-the-bedroom',
    'clean closet': 'tidy-the-closet',
    'organize closet': 'tidy-the-closet',
    'change sheets': 'change-the-sheets',
    'mow lawn': 'mow-the-lawn',
  },
  typos: {
    fridg: 'clean-out-the-fridge',
    'claen toliet': 'clean-the-toilet',
    'clean kitchin': 'reset-the-kitchen',
    laundyr: 'wash-a-load',
    mowlawn: 'mow-the-lawn',
  },
  'word order and plurals': {
    'bathroom cleaning': 'freshen-the-bathroom',
    'sheet change': 'change-the-sheets',
    'clean ovens': 'clean-the-oven',
  },
  'case, accents and emoji': {
    DÍSHES: 'do-the-dishes',
    '🧺 Laundry!!': 'wash-a-load',
    'water🌱plants': 'water-the-plants',
  },
  'British words': {
    'washing up': 'do-the-dishes',
    'do the washing': 'wash-a-load',
    hoover: 'vacuum-the-floor',
    'scrub the loo': 'clean-the-toilet',
  },
  'half-typed words': {
    laun: 'wash-a-load',
    'clean the bathr': 'freshen-the-bathroom',
    'clean living r': 'tidy-the-living-room',
    'change sh': 'change-the-sheets',
    'make be': 'make-the-bed',
    'water plan': 'water-the-plants',
  },
}

describe('searchLibrary', () => {
  describe.each(Object.entries(BEST_MATCHES))('copes with %s', (_, cases) => {
    it.each(Object.entries(cases))('"%s" is %s', (text, id) => {
      expect(idsFor(text)[0]).toBe(id)
    })
  })

  it('puts every task first for its own title', () => {
    expect(LIBRARY.map(({ title }) => idsFor(title)[0])).toEqual(LIBRARY.map(({ id }) => id))
  })

  it('has every task in the top three for each of its other names', () => {
    const unfound = LIBRARY.flatMap(({ id, alsoCalled }) =>
      alsoCalled.filter((name) => !idsFor(name).slice(0, 3).includes(id)),
    )
    expect(unfound).toEqual([])
  })

  it('finishes a word only in ways that suit the rest', () => {
    expect(idsFor('mow la')).toEqual(['mow-the-lawn'])
  })

  it('takes a word as finished once a space follows it', () => {
    expect(idsFor('micr')).toContain('clean-the-microwave')
    expect(idsFor('micr ')).toEqual([])
  })

  it.each([
    '',
    '  ',
    '🧺',
    '?!',
    '掃除',
    'constructor',
    'clean up my CV',
    'wash hair',
    'buy a mop',
  ])('has nothing for "%s"', (text) => {
    expect(idsFor(text)).toEqual([])
  })

  it('has nothing for a text far longer than a title', () => {
    expect(idsFor('dishes '.repeat(100_000))).toEqual([])
  })

  it('answers any text with at most four different tasks', () => {
    const word = fc.constantFrom(...LIBRARY.flatMap(({ title }) => title.split(' ')))
    const words = fc.array(fc.oneof(word, fc.string({ unit: 'binary' })))
    fc.assert(
      fc.property(words, (typed) => {
        const ids = idsFor(typed.join(' '))
        expect(ids).toEqual([...new Set(ids)].slice(0, 4))
      }),
    )
  })

  it('answers the same however often it is warmed', () => {
    const before = idsFor('clean fridg')
    warmSearch()
    warmSearch()
    expect(idsFor('clean fridg')).toEqual(before)
  })
})
