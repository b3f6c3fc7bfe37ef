import { describe, expect, it } from 'vitest'
import { Person } from '../../../test/core/person'
import { RECORD_SCHEMAS } from '../domain/records'
import { DEMANDS, PANIC_MINUTES, stepDraft, stepText } from '../domain/values'
import { findHazard } from '../logic/hazards'
import { panicList } from '../logic/panic'
import { fitPanic, totalMinutes } from '../logic/sizing'
import { findUnkindWording } from '../logic/tone'
import { FIRST_TASKS } from './firstTasks'
import { MICRO_TASKS } from './microTasks'
import { ONE_KIND_PASS, RESCUE_LIST } from './passes'
import { COACHING_LINES, NUDGE_PHRASES } from './phrases'
import { QUICK_WINS } from './quickWins'

const firstTasks = Object.values(FIRST_TASKS).flatMap((byReason) => Object.values(byReason))
const all = [...MICRO_TASKS, ...QUICK_WINS, ...RESCUE_LIST, ...ONE_KIND_PASS, ...firstTasks]

describe('built-in steps', () => {
  it('never share an id or a text', () => {
    expect(new Set(all.map((step) => step.id)).size).toBe(all.length)
    expect(new Set(all.map((step) => step.text)).size).toBe(all.length)
  })

  it.each(all)('$id can be stored, and is kind and safe', (step) => {
    expect(RECORD_SCHEMAS.tick.shape.stepId.safeParse(step.id).success).toBe(true)
    expect(stepDraft.safeParse(step).success).toBe(true)
    const moves = [step.text, ...step.smaller]
    expect(new Set(moves).size).toBe(3)
    for (const move of moves) {
      expect(stepText.safeParse(move).success).toBe(true)
      expect(move).not.toMatch(/\.$/)
    }
    for (const line of [...moves, step.hint ?? '']) {
      expect(findUnkindWording(line) ?? findHazard(line)).toBeNull()
    }
  })

  it('include 30 micro-tasks under five minutes, at least 12 of them for sitting down', () => {
    expect(MICRO_TASKS).toHaveLength(30)
    expect(Math.max(...MICRO_TASKS.map((step) => step.minutes))).toBeLessThan(5)
    expect(MICRO_TASKS.filter((step) => step.demands.length === 0).length).toBeGreaterThan(11)
  })

  it('include enough quick wins to fill the longest panic timer', () => {
    expect(totalMinutes(QUICK_WINS)).toBeGreaterThan(80)
    expect(totalMinutes(fitPanic(QUICK_WINS, 60))).toBe(60)
  })

  it.each(DEMANDS)('fill every panic timer for someone who avoids %s', (demand) => {
    const { home, today } = new Person()
    const filled = PANIC_MINUTES.map((minutes) =>
      totalMinutes(panicList(home, { today, minutes, avoid: [demand] })),
    )
    expect(filled).toEqual(PANIC_MINUTES)
  })

  it('include the rescue list in its order', () => {
    expect(RESCUE_LIST.map((step) => step.text)).toEqual([
      'Clear surfaces',
      'Gather trash',
      'Stack dishes',
      'Straighten cushions',
      'Close doors',
    ])
  })

  it('give a hint on every step of a pass and every first task', () => {
    const hinted = [...RESCUE_LIST, ...ONE_KIND_PASS, ...firstTasks].filter((step) => step.hint)
    expect(hinted).toHaveLength(22)
  })

  it('ask two minutes at most and nothing of the body in a first task', () => {
    expect(firstTasks.filter((step) => step.minutes > 2 || step.demands.length > 0)).toEqual([])
  })
})

describe.each(['soft', 'plain', 'playful'] as const)('the %s voice', (voice) => {
  const nudges = NUDGE_PHRASES[voice]

  it('has at least 15 different nudges that suit any hour and any gap', () => {
    expect(new Set(nudges).size).toBeGreaterThan(14)
    expect(nudges.join(' ')).not.toMatch(/morning|afternoon|evening|night|been a while|come back/i)
  })

  it('has three coaching lines for each obstacle, and is kind throughout', () => {
    const pools = Object.values(COACHING_LINES[voice])
    expect(pools.map((lines) => lines.length)).toEqual([3, 3, 3])
    expect([...nudges, ...pools.flat()].filter(findUnkindWording)).toEqual([])
  })
})
