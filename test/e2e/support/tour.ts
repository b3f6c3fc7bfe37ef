/** Walks through every screen and sheet, and calls `look` at each. */
import { grantPremium, makeUser, pushAll } from '../../support/accounts'
import { switchModelFor } from '../../support/firestore'
import { rowsOf, SMALL_HOME } from './homes'
import type { Phone } from './phone'
import { drawPhoto } from './photos'
import { newLogin, signInOn } from './test'

type Tour = (phone: Phone, look: (stop: string) => Promise<void>) => Promise<void>

const LONGEST_STEP =
  'Take every single thing off the top shelf of the hallway cupboard, wipe it down, and put back only what you really need.'

function guide(phone: Phone, look: (stop: string) => Promise<void>) {
  return async (stop: string, ...buttons: (string | RegExp)[]) => {
    await phone.taps(...buttons)
    await look(stop)
  }
}

const newcomer: Tour = async (phone, look) => {
  const visit = guide(phone, look)
  await phone.page.goto('/')
  await phone.sees('1 of 15')
  await visit('first question')
  await visit('sign in with problems', 'I have an account', 'Sign in')
  await visit('forgot password', 'Forgot password')
  await visit('several choices', 'Back', 'Back', 'Skip', 'Skip', 'Skip', 'Skip')
  await visit('first task', 'I need to start now')
  await visit('sign up', 'Start', 'Done')
  await visit('terms', 'Terms')
  await visit('privacy', 'Back', 'Privacy')
  await phone.tap('Back')
  await phone.submitLogin(newLogin(), 'Sign up')
  await phone.sees('Monthly')
  await visit('paywall')
  await visit('no rooms', 'Not now')
  await visit('add a room', 'Name my own')
  await visit('no tasks', 'Kitchen')
  await phone.openRoom('Kitchen')
  await visit('empty room')
  await visit('add a task', 'Add task')
  await phone.field('Task name').fill('dishes')
  await visit('search')
  await visit('discard question', 'Close')
  await visit('task without steps', 'Keep editing', 'Add', /^dishes/)
  await phone.tap('Back')
  await phone.openTab('Momentum')
  await visit('free momentum')
  await phone.openTab('Today')
  await visit('rest', 'Done')
}

const freeUser: Tour = async (phone, look) => {
  const visit = guide(phone, look)
  const user = await makeUser()
  await pushAll(
    user,
    rowsOf({
      'The cupboard under the stairs by the mat': {
        ['W'.repeat(80)]: [
          [LONGEST_STEP, 1],
          ['Dust', 9],
        ],
      },
    }),
  )
  await signInOn(phone, user)
  await visit('today with the longest step')
  await visit('too big', 'Too big')
  await visit("can't start", "can't start?")
  await visit('one kind at a time', "It's all too much")
  await visit('panic button', 'Close', 'Panic')
  await visit('reset', 'Close', 'Five-minute reset')
  await visit('reset running', 'Start')
  await visit('run under way', 'Close')
  await visit('run ending', /^Pick up/, 'I did something else', 'Finish')
  await visit('task', 'Back to Today', /^Part of|^A small start/)
  await visit('edit step', `Edit ${LONGEST_STEP}`)
  await phone.taps('Delete step', 'Back')
  await phone.openTab('Rooms')
  await visit('rooms')
  await visit('room menu', /^Options for/)
  await visit('rename', 'Rename')
  await visit('delete question', 'Close', /^Options for/, 'Delete')
  await phone.taps('Keep it', 'Settings')
  await phone.tap(/^A kind nudge/, 'switch')
  await visit('settings')
  await visit('time', /^Nudge me at/)
  await visit('recently removed', 'Close', 'Recently removed')
  await visit('answers', 'Back', 'My answers')
  await visit('one answer', /^What piles up/)
  await visit('delete account', 'Done', 'Back', 'Delete account')
}

const subscriber: Tour = async (phone, look) => {
  const visit = guide(phone, look)
  const user = await makeUser()
  await pushAll(user, rowsOf(SMALL_HOME))
  await grantPremium(user)
  await switchModelFor(user, 'fail')
  await signInOn(phone, user, { premium: true })
  await phone.page.route('**/aiPlan', () => undefined)
  await visit('plan choices', 'Plan my day')
  await visit('waiting', 'Make my plan')
  await visit('plan', 'Use a simple list instead')
  await visit('panic choices', 'Close', 'Panic', 'Panic clean mode')
  await phone.tap('30 min', 'radio')
  await phone.sees(/Couldn't reach the helper/)
  await visit('panic list')
  await phone.taps('Start', 'Done')
  await phone.skipAhead(16)
  await phone.sees('Take a break')
  await visit('break')
  await phone.taps('Finish', 'Back to Today')
  await phone.openRoom('Kitchen')
  await visit('room')
  await visit('break it down', 'Break it down', 'Remove step 1')
  await visit('scan', 'Save', 'Scan my mess')
  await phone.choosePhoto(await drawPhoto(phone.page))
  await phone.sees('Start here')
  await visit('scan findings')
  await visit('which room', 'Another room')
  await phone.taps('Close', 'Close')
  await phone.openTab('Momentum')
  await visit('premium momentum')
  await visit('receipt', "Today's receipt")
  await phone.tap('Close')
  await phone.openTab('Today')
  await phone.setOffline(true)
  await visit('offline')
  await phone.setOffline(false)
  await (await phone.page.context().newPage()).goto('/')
  await phone.sees('Sunpatch is open in another tab')
  await visit('another tab')
}

export const TOURS = { newcomer, 'free user': freeUser, subscriber }
