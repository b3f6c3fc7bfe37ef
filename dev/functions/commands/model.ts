// npm run dev:model -- fail|stall|ok [email]: how the model behaves, for everyone or one account.
import { PlainError, runScript } from '../../scripts/lib/script'
import type { ModelMode } from '../modelSwitch'
import { MODEL_MODES, switchModel } from '../modelSwitch'
import { joinRunningStack, userIdOf } from './runningStack'

const EFFECTS: Record<ModelMode, string> = {
  fail: 'fails at once',
  stall: 'stalls until the deadline',
  ok: 'answers',
}

runScript(async () => {
  const [word, email] = process.argv.slice(2)
  const mode = MODEL_MODES.find((known) => known === word)
  if (!mode) throw new PlainError(`Usage: npm run dev:model -- ${MODEL_MODES.join('|')} [email]`)
  await joinRunningStack()
  await switchModel(mode, email ? await userIdOf(email) : undefined)
  console.log(`For ${email ?? 'everyone'}, the model now ${EFFECTS[mode]}.`)
})
