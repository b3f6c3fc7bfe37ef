import { PULL_LIMIT, PUSH_LIMIT } from '@sunpatch/core'
import { expect, test } from 'vitest'
import type { Account } from '../support/accounts'
import { call, makeUser, pushAll } from '../support/accounts'
import { serverRecords, userDocumentOf } from '../support/firestore'
import { roomRow, stepRow, taskRow } from '../support/rows'

async function push(user: Account, ...rows: unknown[]) {
  const { results } = await call(user, 'syncPush', { rows })
  return results.map(({ outcome }) => outcome)
}

const pull = (user: Account, cursor = 0) => call(user, 'syncPull', { cursor })
const rooms = (length: number) => Array.from({ length }, () => roomRow())

test('what is pushed is pulled, stamps unchanged', async () => {
  const user = await makeUser()
  const room = roomRow()
  const task = taskRow(room.data.id, {}, 4e12)
  const rows = [room, task, stepRow(task.data.id, { deletedAt: 5 })]

  expect(await push(user, ...rows)).toEqual(['saved', 'saved', 'saved'])
  expect(await pull(user)).toMatchObject({ rows, cursor: 3, more: false })
})

test('the first push makes a free user document', async () => {
  const user = await makeUser()
  await push(user, roomRow())
  expect(await userDocumentOf(user)).toEqual({
    createdAt: expect.toSatisfy(Number.isSafeInteger),
    isPremium: false,
    premiumUntil: null,
    sequence: 1,
  })
})

test('the last write wins, and a repeated or late push changes nothing', async () => {
  const user = await makeUser()
  const first = roomRow({ name: 'Kitchen' }, 10)
  const renamed = roomRow({ ...first.data, name: 'Galley' }, 20)

  expect(await push(user, first)).toEqual(['saved'])
  expect(await push(user, renamed)).toEqual(['saved'])
  expect(await push(user, renamed, first)).toEqual(['stale', 'stale'])
  expect(await pull(user)).toMatchObject({ rows: [renamed], cursor: 2 })
})

test('two accounts that use one record id keep their own records', async () => {
  const [owner, stranger] = [await makeUser(), await makeUser()]
  const room = roomRow()
  await push(owner, room)

  expect((await pull(stranger)).rows).toEqual([])
  await push(stranger, roomRow({ ...room.data, name: 'Taken over' }, 99))
  expect(await serverRecords(owner, 'room')).toEqual([room.data])
})

test.each([
  ['an id that is a path', roomRow({ id: 'a/b/c' })],
  ['half an emoji', roomRow({ name: 'Kitchen \ud83e' })],
  ['a blank name', roomRow({ name: ' ' })],
  ['an unknown kind', { ...roomRow(), kind: 'constructor' }],
  ['nothing in it', null],
])('a row with %s is refused, and the rest are saved', async (_, bad) => {
  const user = await makeUser()
  const good = roomRow()
  expect(await push(user, bad)).toEqual(['refused'])
  expect(await push(user, bad, good)).toEqual(['refused', 'saved'])
  expect((await pull(user)).rows).toMatchObject([good])
})

test('a title of 79 letters and 🧹 is accepted whole, and one letter more is not', async () => {
  const user = await makeUser()
  const title = `${'a'.repeat(79)}🧹`
  const roomId = roomRow().data.id

  const rows = [taskRow(roomId, { title }), taskRow(roomId, { title: `a${title}` })]
  expect(await push(user, ...rows)).toEqual(['saved', 'refused'])
  expect((await pull(user)).rows).toMatchObject([{ data: { title } }])
})

test('a push over the limit is refused whole', async () => {
  const user = await makeUser()
  await expect(push(user, ...rooms(PUSH_LIMIT + 1))).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  })
  expect(await serverRecords(user, 'room')).toEqual([])
})

test('pulls page through everything, with a record edited between pages', async () => {
  const user = await makeUser()
  const rows = rooms(PULL_LIMIT + 2)
  await pushAll(user, rows)

  const first = await pull(user)
  expect(first).toMatchObject({ rows: rows.slice(0, PULL_LIMIT), more: true })

  const edited = roomRow({ ...rows[0]?.data, name: 'Galley' }, 2)
  await push(user, edited)
  const rest = [...rows.slice(PULL_LIMIT), edited]
  expect(await pull(user, first.cursor)).toMatchObject({ rows: rest, more: false })
})
