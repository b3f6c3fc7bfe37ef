// The parts of `npm test`: what each needs, how it is run, and how its report is counted.
import { existsSync } from 'node:fs'
import { mkdir, readFile, rm } from 'node:fs/promises'
import path from 'node:path'
import { z } from 'zod/v3'
import { packageProgram, runCommand, type Command } from './processes'
import type { Stack } from './stack'

export type Tally = { passed: number; failed: number; skipped: number }

export type TestPart = {
  name: string
  needs: ('emulators' | 'browser')[]
  command: (reportFile: string) => Command
  report: z.ZodType<Tally, z.ZodTypeDef, unknown>
}

const count = z.number()

/** Vitest writes Jest's format too. */
const jestReport = z
  .object({ numPassedTests: count, numFailedTests: count, numPendingTests: count })
  .transform((report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests,
  }))

const playwrightReport = z
  .object({ stats: z.object({ expected: count, unexpected: count, skipped: count }) })
  .transform(({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected,
    skipped: stats.skipped,
  }))

function vitest(project: string): TestPart['command'] {
  const reporters = ['--reporter=default', '--reporter=json']
  return (reportFile) => ({
    program: packageProgram('vitest'),
    args: ['run', `--project=${project}`, ...reporters, `--outputFile.json=${reportFile}`],
  })
}

function jest(reportFile: string): Command {
  return {
    program: packageProgram('jest'),
    args: ['--config=test/native/jest.config.js', `--outputFile=${reportFile}`, '--json'],
  }
}

function playwright(reportFile: string): Command {
  return {
    program: packageProgram('playwright'),
    args: ['test', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  }
}

/** Quickest first. */
export const TEST_PARTS: TestPart[] = [
  { name: 'unit', needs: [], command: vitest('unit'), report: jestReport },
  { name: 'native', needs: [], command: jest, report: jestReport },
  { name: 'server', needs: ['emulators'], command: vitest('server'), report: jestReport },
  { name: 'e2e', needs: ['emulators', 'browser'], command: playwright, report: playwrightReport },
]

export async function runTestPart(part: TestPart, stack: Stack, args: string[]): Promise<Tally> {
  const reportFile = path.join(stack.buildDir, `${part.name}-report.json`)
  await mkdir(stack.buildDir, { recursive: true })
  await rm(reportFile, { force: true })
  const command = part.command(reportFile)
  const succeeded = await runCommand({ ...command, args: [...command.args, ...args] })
  const tally = existsSync(reportFile)
    ? part.report.parse(JSON.parse(await readFile(reportFile, 'utf8')))
    : { passed: 0, failed: 0, skipped: 0 }
  // A file that cannot load fails its runner without failing any test.
  return succeeded ? tally : { ...tally, failed: Math.max(tally.failed, 1) }
}
