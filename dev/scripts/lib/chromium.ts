// How every test and script launches Chromium: the installed one, able to reach loopback alone.
import type { LaunchOptions, ViewportSize } from '@playwright/test'
import which from 'which'
import { LOOPBACK } from '../../ports'
import { PlainError } from './script'

export const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 }

export function chromiumLaunchOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.SUNPATCH_CHROMIUM || 'chromium', { nothrow: true })
  if (!executablePath) {
    throw new PlainError('Chromium was not found. Put it on PATH, or set SUNPATCH_CHROMIUM to it.')
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--disable-domain-reliability',
      // A proxy would resolve names itself, past the rules below.
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}, EXCLUDE localhost`,
    ],
  }
}
