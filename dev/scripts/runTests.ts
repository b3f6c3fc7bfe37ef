// npm test [-- part [arguments for its runner]]: runs the tests, and starts what they need once.
import { chromiumLaunchOptions } from './lib/chromium'
import { requireEmulatorTools } from './lib/prerequisites'
import { PlainError, runScript } from './lib/script'
import { chosenStack, TEST_OFFSET } from './lib/stack'
import { startEmulators } from './lib/startEmulators'
import { runTestPart, TEST_PARTS, type Tally, type TestPart } from './lib/testParts'
import { startWebBuilds } from './lib/webBuilds'

function partsNamed(name: string | undefined): TestPart[] {
  const parts = TEST_PARTS.filter((part) => name === undefined || part.name === name)
  if (parts.length > 0) return parts
  const names = TEST_PARTS.map((part) => part.name).join(', ')
  throw new PlainError(`There is no test part called "${name}". The parts are ${names}.`)
}

function describeTallies(tallies: Tally[]): string {
  const sum = (kind: keyof Tally): number => tallies.reduce((all, tally) => all + tally[kind], 0)
  const skipped = sum('skipped') > 0 ? `, ${sum('skipped')} skipped` : ''
  return `${sum('passed')} passed, ${sum('failed')} failed${skipped}`
}

runScript(async () => {
  const [name, ...runnerArgs] = process.argv.slice(2)
  const parts = partsNamed(name)
  const stack = chosenStack(TEST_OFFSET)
  const firstOnEmulators = parts.find((part) => part.needs.includes('emulators'))
  const firstInBrowser = parts.find((part) => part.needs.includes('browser'))
  // A missing program is named now, not minutes into the run.
  if (firstOnEmulators) requireEmulatorTools()
  if (firstInBrowser) chromiumLaunchOptions()

  const results: (Tally & { name: string })[] = []
  for (const part of parts) {
    console.log(`\n== ${part.name} tests`)
    if (part === firstOnEmulators) await startEmulators(stack)
    if (part === firstInBrowser) await startWebBuilds(stack)
    results.push({ name: part.name, ...(await runTestPart(part, stack, runnerArgs)) })
  }

  const failing = results.filter((result) => result.failed > 0).map((result) => result.name)
  if (failing.length > 0) {
    console.log(`\nParts with failures: ${failing.join(', ')}`)
    process.exitCode = 1
  }
  console.log(`\n${describeTallies(results)}`)
})
