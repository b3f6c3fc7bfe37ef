/** The small words of a to-do title. */
import { list } from './lists'

/** These say nothing about what the job is. */
export const FILLERS = list(`
  a, an, the, my, our, your, his, her, their, its, this, these, those, some, any, all, every, each,
  both, other, another, more, few, couple, one, two, three, four, five, ten, fifteen, twenty, half,
  first, second, third, last, next, rest, bit, little, lot, lots, part of, side, top, bottom, i, im,
  ill, ive, me, we, you, it, them, is, are, be, am, pm, was, has, have, need, needs, must, should,
  will, want, wanna, gotta, gonna, lets, need to, have to, got to, want to, going to, try, try to,
  time to, remember, remember to, remind me to, reminder, dont forget, dont forget to, to do, do,
  doing, did, go, begin, finish, continue, complete, keep, help, work on, catch up, catch up on,
  please, pls, plz, just, maybe, also, still, again, already, ugh, lol, omg, etc, asap, urgent,
  important, damn, bloody, fucking, freaking, stupid, now, soon, later, sometime, today, tonight,
  tonite, tomorrow, tmrw, tmr, tmw, morning, afternoon, evening, noon, weekend, week, month, year,
  annual, once, twice, everyday, every day, minute, min, hour, hr, monday, tuesday, wednesday,
  thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thur, thurs, fri, sat, sun, up, out,
  down, over, back, through, well, good, quick, fast, deep, full, whole, entire, general, big,
  small, large, main, master, extra, remaining, upper, lower, left, right, dirty, messy, gross,
  filthy, nasty, disgusting, dusty, greasy, grimy, muddy, stinky, smelly, wet, unused, unwanted,
  random, misc, loose, stray, area, space, section, own, mom, mum, dad, grandma, grandpa, nan,
  husband, hubby, wife, red, black, yellow, blue, green, brown, gray, grey, wooden, leather,
  stainless, steel
`)

/** These start another part of the job: "crumbs in the toaster". */
export const LINKS = list(`
  and, or, then, plus, in, into, on, onto, of, out of, off, from, to, under, underneath, beneath,
  behind, around, near, beside, between, above, inside, next to
`)

/** What follows one of these is a reason, a time or a tool: "before Sam arrives". */
export const ASIDES = list(`
  for, before, after, with, using, at, by, so, because, while, when, until, till, if, during, that,
  which
`)

/** These narrow a thing down and are never the thing itself. */
export const QUALITIES = list(`
  old, expired, front, spare, shared, common, communal, broken, smashed, shattered, dead, burnt,
  outgrown, slow, sticky, indoor, interior, exterior, winter, summer, spring, fall, autumn, seasonal
`)
