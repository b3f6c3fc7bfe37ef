import { describe, expect, it } from 'vitest'
import { findUnkindWording } from './tone'

describe('findUnkindWording', () => {
  it.each([
    ['This task is OVERDUE', 'overdue'],
    ['You missed Tuesday', 'missed'],
    ['We miss you', 'miss'],
    ['You keep missing days', 'missing'],
    ['Keep your streak going', 'streak'],
    ['You’re behind', 'behind'],
    ['You are a bit behind on the dishes', 'behind'],
    ['Do not fall behind.', 'behind'],
    ['Three days behind schedule', 'behind'],
    ['You are behind the others', 'behind'],
    ['Failing is human', 'failing'],
    ['That was a failure', 'failure'],
    ['It is not laziness', 'laziness'],
    ['You shouldn’t leave it', "shouldn't"],
    ['Well done!', '!'],
    ['Well done！', '!'],
    ['Well done‼️', '!'],
    ['Wipe the filthy counter', 'filthy'],
    ['Empty that disgusting bin', 'disgusting'],
    ['Only a slob leaves these', 'slob'],
    ['Are you not ashamed?', 'ashamed'],
    ['Tidying cures your ADHD', 'cures your adhd'],
    ['A clear desk reduces anxiety', 'reduces anxiety'],
    ['Get a dopamine hit', 'dopamine'],
    ['Clinically proven steps', 'clinically proven'],
    ['Dust behind the sofa, you are behind on it', 'behind'],
  ])('refuses "%s"', (text, word) => {
    expect(findUnkindWording(text)).toBe(word)
  })

  it.each([
    '',
    'Vacuum behind the sofa',
    'Fetch what fell behind it',
    'Wipe behind and under the toilet',
    'Close the door behind you',
    'Pull it out and sweep behind',
    'Wipe up any crumbs left behind',
    'Drop your shoulders',
    'Dismiss',
    'Allow camera permission',
    'Set aside anything missing a lid',
    'Wipe the lazy Susan',
    'Buff the streaks off the mirror',
    'Treat the stain with cold water',
    'Made for adults with ADHD',
    'Take old medication to a pharmacy',
  ])('accepts "%s"', (text) => {
    expect(findUnkindWording(text)).toBeNull()
  })
})
