/** Two fixed walks through a room, for when choosing is the hard part. */
import type { BuiltIn } from '../domain/library'

/** The panic button's list. */
export const RESCUE_LIST: readonly BuiltIn[] = [
  {
    id: 'rescue-surfaces',
    text: 'Clear surfaces',
    hint: 'Put what is on the table and counter in one box or bag. Sorting can wait.',
    minutes: 4,
    visualImpact: 5,
    demands: ['standing'],
    smaller: ['Clear the surface nearest the door', 'Take one thing off a table'],
  },
  {
    id: 'rescue-trash',
    text: 'Gather trash',
    hint: 'Walk around once with a bag. Take only what you can see.',
    minutes: 3,
    visualImpact: 5,
    demands: ['standing', 'bending'],
    smaller: ['Put three pieces of trash in a bag', 'Find a bag for trash'],
  },
  {
    id: 'rescue-dishes',
    text: 'Stack dishes',
    hint: 'Make one pile in or beside the sink. No washing needed.',
    minutes: 3,
    visualImpact: 4,
    demands: ['standing'],
    smaller: ['Carry one cup to the sink', 'Pick up one cup'],
  },
  {
    id: 'rescue-cushions',
    text: 'Straighten cushions',
    hint: 'Give each one a shake and stand it upright.',
    minutes: 1,
    visualImpact: 3,
    demands: ['standing'],
    smaller: ['Straighten one cushion', 'Pick up one cushion'],
  },
  {
    id: 'rescue-doors',
    text: 'Close doors',
    hint: 'Closets, cabinets and any room that nobody needs to see.',
    minutes: 1,
    visualImpact: 4,
    demands: ['standing'],
    smaller: ['Close the nearest door', 'Choose one door to close'],
  },
]

/** Any room, one kind of thing at a time. */
export const ONE_KIND_PASS: readonly BuiltIn[] = [
  {
    id: 'pass-trash',
    text: 'Put the trash in a bag',
    hint: 'Look only for trash. Everything else can stay put.',
    minutes: 3,
    visualImpact: 5,
    demands: ['standing', 'bending'],
    smaller: ['Put three pieces of trash in a bag', 'Find a bag for trash'],
  },
  {
    id: 'pass-dishes',
    text: 'Carry the dishes to the sink',
    hint: 'Only cups, plates and cutlery. No washing needed.',
    minutes: 3,
    visualImpact: 4,
    demands: ['standing'],
    smaller: ['Carry one dish to the sink', 'Pick up one dish'],
  },
  {
    id: 'pass-laundry',
    text: 'Gather the laundry in one pile',
    hint: 'Clothes and towels, clean or not. One pile is enough.',
    minutes: 3,
    visualImpact: 4,
    demands: ['standing', 'bending'],
    smaller: ['Put three pieces of clothing together', 'Pick up one piece of clothing'],
  },
  {
    id: 'pass-has-a-home',
    text: 'Put back the things that have a home',
    hint: 'If you have to think about where it goes, leave it for the box.',
    minutes: 4,
    visualImpact: 4,
    demands: ['standing', 'bending'],
    smaller: ['Put back one thing that has a home', 'Spot one thing that has a home'],
  },
  {
    id: 'pass-the-rest',
    text: 'Put the rest in one box',
    hint: 'A bag works too. Nothing in it needs deciding today.',
    minutes: 3,
    visualImpact: 5,
    demands: ['standing', 'bending'],
    smaller: ['Put three things in a box or bag', 'Find a box or bag'],
  },
]
