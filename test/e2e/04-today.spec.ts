import { serverRecords } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { expect, test } from './support/test'

const DAY = 24 * 60

test('a room and a suggested task, one tap each, give a step that stays ticked', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive()
  await phone.taps('Kitchen', 'Do the dishes')
  await expect(phone.offered).toHaveText('Carry the mugs to the sink')
  await phone.tap('Done')
  await page.reload()
  await expect(phone.offered).toHaveText('Scrape the plates into the trash')
})

test('a double tap on Done ticks one step, and Undo takes it back', async ({ phone, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.control('Done').dblclick()
  await expect(phone.offered).toHaveText('Scrub the pan')
  await phone.tap('Undo')
  await expect(phone.offered).toHaveText('Rinse the mugs')
  await phone.openTab('Momentum')
  await phone.sees('Any small thing earns a heart.')
})

test('"Not this one" holds across a restart, ends in rest, and is forgotten tomorrow', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.tap('Not this one')
  await page.reload()
  await expect(phone.offered).toHaveText('Gather the socks')
  await phone.tap('Not this one')
  await phone.sees('Nothing more for now', 'Only if you feel like it')
  await phone.skipAhead(DAY)
  await page.reload()
  await expect(phone.offered).toHaveText('Rinse the mugs')
})

test('"Too big" shrinks a step twice; the small move earns a heart and the step stays open', async ({
  phone,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.tap('Too big')
  await expect(phone.offered).toHaveText('Do it for just one minute')
  await phone.tap('Too big')
  await expect(phone.offered).toHaveText('Go and stand where it happens')
  await phone.tap('Done')
  await expect(phone.offered).toHaveText('Rinse the mugs')
  await phone.openTab('Momentum')
  await phone.sees('You showed up on 1 day this week.')
})

test('a task without steps stands as one five-minute step, stored only when ticked', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ home: { Desk: { 'Untangle the cables': [] } } })
  await expect(phone.offered).toHaveText('Untangle the cables')
  await phone.sees('5 min', 'Add steps')
  await phone.tap('Done')
  await expect
    .poll(() => serverRecords(user, 'step'))
    .toMatchObject([{ text: 'Untangle the cables' }])
})

test('a daily task comes back once after ten days away, with a greeting and the smallest step', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive({
    home: {
      Kitchen: {
        Dishes: [
          ['Wash the pots', 9],
          ['Dry one cup', 1],
        ],
      },
    },
  })
  await phone.tap(/^Part of/)
  await phone.tap('Daily', 'radio')
  await phone.taps('Back', 'Done', 'Done')
  await phone.openRoom('Kitchen')
  await phone.sees('Comes back tomorrow')

  await phone.skipAhead(10 * DAY)
  await page.reload()
  await phone.sees('Good to see you')
  await expect(phone.offered).toHaveText('Dry one cup')
  await phone.openRoom('Kitchen')
  await phone.sees('1 open task', '0 of 2')
})

test(`"That's plenty" comes at the user's own measure, and the next step stays in reach`, async ({
  phone,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.taps('Settings', 'My answers', /^What is enough/)
  await phone.tap('One thing', 'radio')
  await phone.taps('Back', 'Back')
  await phone.seesNo(/That's plenty/)
  await phone.tap('Done')
  await phone.sees(/That's plenty/, 'Scrub the pan')
})

test('a mistaken tick is undone from Momentum, heart and all', async ({ phone, page, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.tap('Done')
  await phone.openTab('Momentum')
  const hearts = page.getByRole('img', { name: /showed up/ })
  await phone.step('Rinse the mugs').click()
  await expect(hearts).toHaveCount(0)
  await phone.tap('Undo')
  await expect(hearts).toHaveCount(1)
  await phone.step('Rinse the mugs').click()
  await phone.openTab('Today')
  await expect(phone.offered).toHaveText('Rinse the mugs')
})

test('a double tap sets one task aside, and unticks one step', async ({ phone, page, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.control('Not this one').dblclick()
  await expect(phone.offered).toHaveText('Gather the socks')
  await phone.taps('Done', 'Done')
  await phone.openTab('Momentum')
  await phone.step('Gather the socks').dblclick()
  await expect(page.getByRole('checkbox')).toHaveText([/Hang the coats/])
})

test('dishes finished at 23:52 stay off the card until morning', async ({
  phone,
  page,
  arrive,
}) => {
  await phone.setClock('2026-09-14T23:52:00')
  await arrive()
  await phone.taps('Kitchen', 'Do the dishes', 'Done', 'Done', 'Done', 'Done', 'Done')
  await phone.setClock('2026-09-15T00:01:00')
  await page.reload()
  await phone.sees('Nothing more for now')
  await phone.setClock('2026-09-15T07:00:00')
  await expect(phone.offered).toHaveText('Carry the mugs to the sink')
})
