import { serverRecords } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { expect, test } from './support/test'

test('typing finds library tasks, and nothing for what is no chore', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive({ home: { Kitchen: {} } })
  await phone.openRoom('Kitchen')
  await phone.tap('Add task')
  const matches = page.getByRole('dialog').getByRole('button', { name: /\d steps/ })
  for (const [typed, found] of [
    ['Washing  UP', /dishes/],
    ['hoover', /Vacuum/],
    ['fridg', /fridge/],
  ] as const) {
    await phone.field('Task name').fill(typed)
    await expect(matches.first()).toHaveText(found)
  }
  await matches.first().click()
  await phone.sees(/fridge/, /^0 of \d$/)

  await phone.tap('Add task')
  await phone.field('Task name').pressSequentially('clean up my CV')
  await expect(matches).toHaveCount(0)
  await page.keyboard.press('Enter')
  await phone.sees('clean up my CV', 'No steps yet')
})

test("a task keeps the user's own title and borrows a match's steps", async ({ phone, arrive }) => {
  await arrive({ home: { Kitchen: { 'washing up': [] } } })
  await phone.taps('Add steps', /^Do the dishes/)
  await phone.sees('washing up', 'Carry the mugs to the sink')
})

test('Split emoji: a title of 79 letters and a broom is kept whole by app and server', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ home: { Kitchen: {} } })
  const title = `${'a'.repeat(79)}🧹`
  await phone.add('Type my own', 'Task name', title)
  await expect(phone.offered).toHaveText(title)
  await expect.poll(() => serverRecords(user, 'task')).toMatchObject([{ title }])
})

test('steps are added, edited, moved without dragging, and deleted with Undo', async ({
  phone,
  page,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  const steps = page.getByRole('checkbox')
  await phone.openTask('Kitchen', 'Clear the sink')
  await phone.tap('Add step')
  await phone.field('Step').fill('Dry the rack')
  await phone.taps('More minutes', 'Shows more', 'Save', 'Edit Dry the rack')
  await phone.field('Step').fill('Dry the dish rack')
  await phone.taps('Move up', 'Move up', 'Save')
  await expect(steps).toHaveText([/Dry the dish rack/, /Rinse/, /Scrub/])
  await expect
    .poll(async () => (await serverRecords(user, 'step')).at(-1))
    .toMatchObject({ text: 'Dry the dish rack', minutes: 4, visualImpact: 4 })

  await phone.taps('Edit Rinse the mugs', 'Delete step')
  await expect(steps).toHaveCount(2)
  await phone.tap('Undo')
  await expect(steps).toHaveText([/Dry/, /Rinse/, /Scrub/])
})

test('dragging a step by its grip reorders it for good', async ({ phone, page, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.openTask('Kitchen', 'Clear the sink')
  const grip = (await page.getByTestId('grip').first().boundingBox())!
  await page.mouse.move(grip.x + 20, grip.y + 20)
  await page.mouse.down()
  await page.mouse.move(grip.x + 20, grip.y + 20 + grip.height * 1.3, { steps: 30 })
  await page.mouse.up()
  await expect(page.getByRole('checkbox')).toHaveText([/Scrub/, /Rinse/])
  await page.reload()
  await phone.openRoom('Kitchen')
  await phone.sees('Next: Scrub the pan')
})

test('a task is renamed, done again, put away and deleted with Undo', async ({ phone, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.taps('Done', 'Done')
  await phone.openTask('Kitchen', 'Clear the sink')
  await phone.tap('Rename task')
  await phone.field('Task name').fill('Empty the sink')
  await phone.taps('Save', 'Do again')
  await phone.sees('Empty the sink', 'Open', '0 of 2')
  await phone.tap('Put away for now')
  await phone.sees('Put away')
  await phone.taps('Bring back', 'Delete task')
  await phone.sees('A fresh page')
  await phone.tap('Undo')
  await phone.sees('Empty the sink', '1 open task')
})

test('a task without steps is finished from its own screen, and a new title follows it to Today', async ({
  phone,
  arrive,
}) => {
  await arrive({ home: { Entry: { 'Retrun the parcle': [] } } })
  await phone.taps('Add steps', 'I already did it')
  await phone.sees('Done')
  await phone.tap('Rename task')
  await phone.field('Task name').fill('Return the parcel')
  await phone.taps('Save', 'Do again', 'Back')
  await expect(phone.offered).toHaveText('Return the parcel')
})
