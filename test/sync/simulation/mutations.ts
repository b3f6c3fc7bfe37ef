/** Builds the simulation with one sync rule cut out of the source text, to see that it notices. */
import { readFile } from 'node:fs/promises'
import { basename, resolve } from 'node:path'
import { build, type Plugin } from 'esbuild'
import type { simulate } from './simulate'

interface Mutation {
  without: string
  /** In core/src/sync. */
  file: string
  find: string
  replace: string
}

export const MUTATIONS: Mutation[] = [
  {
    without: 'rule 1: one document per record',
    file: 'rows.ts',
    find: '`${kind}_${data.id}`',
    replace: 'kind',
  },
  {
    without: 'rule 2: a stamp above the previous one',
    file: 'stamps.ts',
    find: '(previous?.stamp ?? 0) + 1',
    replace: '1',
  },
  {
    without: 'rule 2: the offset from the server’s clock',
    file: 'stamps.ts',
    find: 'device.now() + offset',
    replace: 'device.now()',
  },
  {
    without: 'rule 2: no clock before first contact',
    file: 'stamps.ts',
    find: 'offset === null ? 0',
    replace: 'offset === null ? device.now()',
  },
  {
    without: 'rule 3: one save at a time',
    file: 'saveQueue.ts',
    find: 'inTurn = takeTurns()',
    replace: 'inTurn = (job) => Promise.resolve().then(job)',
  },
  {
    without: 'rule 3: the dirty flag in the stored value',
    file: 'format.ts',
    find: 'STATES.indexOf(entry.state)',
    replace: "entry.state === 'refused' ? 2 : 0",
  },
  {
    without: 'rule 4: only newer records are written',
    file: 'server.ts',
    find: 'current && !isNewer(row, current)',
    replace: 'current && row.stamp === 0',
  },
  {
    without: 'rule 4: a sequence apart from the stamps',
    file: 'server.ts',
    find: 'seq: sequence',
    replace: 'seq: row.stamp + 1',
  },
  {
    without: 'rule 5: only the version that was sent is confirmed',
    file: 'exchange.ts',
    find: '&& entry.stamp === row.stamp && entry.tie === row.tie',
    replace: '',
  },
  {
    without: 'rule 6: each row is answered alone',
    file: 'server.ts',
    find: "return { outcome: 'refused', reason: check.reason }",
    replace: 'throw new Error(check.reason)',
  },
  {
    without: 'rule 7: rows are saved before the cursor',
    file: 'exchange.ts',
    find: 'store.putByShelf(winners,',
    replace: 'moveBookmark(store, { cursor: page.cursor }); store.putByShelf(winners,',
  },
  {
    without: 'rule 7: a push never moves the cursor',
    file: 'exchange.ts',
    find: 'return rows.length === PUSH_LIMIT',
    replace: `const saved = results.filter(({ outcome }) => outcome === 'saved').length
      moveBookmark(store, { cursor: bookmarkOf(store).cursor + saved })
      return rows.length === PUSH_LIMIT`,
  },
  {
    without: 'rule 10: local data is kept per user',
    file: 'keys.ts',
    find: 'user/${encodeURIComponent(owner)}/',
    replace: 'user/',
  },
  {
    without: 'rule 10: guest data is claimed by one user',
    file: 'keys.ts',
    find: 'CLAIM + encodeURIComponent(owner)',
    replace: 'CLAIM',
  },
  {
    without: 'rule 10: guest data is copied before it is cleared',
    file: 'owners.ts',
    find: 'if (await account.saved())',
    replace: '',
  },
  {
    without: 'rule 10: guest data replaces nothing',
    file: 'owners.ts',
    find: ', ...IF_ABSENT',
    replace: '',
  },
]

function patch({ file, find, replace }: Mutation): Plugin {
  return {
    name: 'mutation',
    setup({ onLoad, onEnd }) {
      let matches = 0
      onLoad({ filter: /core[\\/]src[\\/]sync[\\/]/ }, async ({ path }) => {
        if (basename(path) !== file) return undefined
        const parts = (await readFile(path, 'utf8')).split(find)
        matches = parts.length - 1
        return { contents: parts.join(replace), loader: 'ts' }
      })
      onEnd(() => {
        if (matches !== 1) throw new Error(`${file} has "${find}" ${matches} times, not once`)
      })
    },
  }
}

/** The first seed on which the simulation finds a problem, if any does. */
export async function firstFailure(mutation: Mutation, seeds: number) {
  const { outputFiles } = await build({
    entryPoints: [resolve('test/sync/simulation/simulate.ts')],
    bundle: true,
    write: false,
    globalName: 'mutant',
    plugins: [patch(mutation)],
  })
  const run: typeof simulate = new Function(`${outputFiles[0]?.text}; return mutant.simulate`)()
  for (let seed = 1; seed <= seeds; seed++) {
    const [problem] = (await run(seed)).problems
    if (problem) return { seed, problem }
  }
  return undefined
}
