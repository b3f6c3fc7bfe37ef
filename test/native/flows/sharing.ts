import { expect, test } from '@jest/globals'
import { RESCUE_LIST } from '@sunpatch/core'
import { Directory, Paths } from 'expo-file-system'
import { shareJson } from '../../../mobile/src/adapters/sharing'
import { phone } from '../mocks/phone'
import { tap } from '../support/app'
import { addKitchenTask, EMAIL, signOut, startFree, startPremium } from '../support/journeys'

function filesIn(folder: Directory): string[] {
  return folder
    .list()
    .flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name))
}

test('the receipt goes to the share sheet as a picture titled "4 tiny things done"', async () => {
  const done = RESCUE_LIST.slice(0, 4).map(({ text }) => text)
  await startPremium()
  await tap('Panic')
  for (const text of done) await tap(new RegExp(text), 'checkbox')
  await tap('Close')
  await tap('Momentum', 'tab')
  await tap("Today's receipt")
  await tap('Share')

  expect(phone.shared).toMatchObject([
    {
      dialogTitle: '4 tiny things done',
      name: 'sunpatch-receipt-2027-01-04.png',
      mimeType: 'image/png',
    },
  ])
  const pictured = phone.shared[0]?.contents.split('\n')
  expect(pictured).toEqual(expect.arrayContaining(['4 tiny things done', ...done]))
  expect(pictured).not.toContain('Share')
})

test('the export goes to the share sheet as one JSON file', async () => {
  await startFree()
  await addKitchenTask()
  await tap('Settings')
  await tap(/Export my data/)

  expect(phone.shared).toMatchObject([
    { name: 'sunpatch-2027-01-04.json', mimeType: 'application/json' },
  ])
  expect(JSON.parse(phone.shared[0]?.contents ?? '')).toMatchObject({
    user: { email: EMAIL },
    rooms: [{ name: 'Kitchen' }],
    tasks: [{ title: 'Feed the sourdough' }],
  })
})

test('only the last shared file stays in the cache, and signing out removes it', async () => {
  await startFree()
  await shareJson('{}', 'monday', 'My data')
  await shareJson('{}', 'tuesday', 'My data')
  expect(filesIn(Paths.cache)).toEqual(['tuesday.json'])
  await signOut()
  expect(filesIn(Paths.cache)).toEqual([])
})
