/**
 * The functions run inside the test, on the Auth and Firestore emulators. That lets a test hand in
 * its own services, and make many calls at once: the Functions emulator starts a process for each.
 */
import type { FunctionName, ReplyOf } from '@sunpatch/core'
import { createFunctions } from '@sunpatch/functions/createFunctions'
import type { Services } from '@sunpatch/functions/services'
import type { CallableRequest } from 'firebase-functions/https'
import type { Fields } from '../../../dev/functions/client'
import { devStoreVerifier } from '../../../dev/functions/devStoreVerifier'
import { behindSwitch } from '../../../dev/functions/modelSwitch'
import { standInModel } from '../../../dev/functions/standInModel'
import type { User } from '../../support/firestore'
import '../../support/firestore'

type Caller = <N extends FunctionName>(
  user: User,
  name: N,
  fields?: Fields<N>,
) => Promise<ReplyOf<N>>

export function callerOf(functions: ReturnType<typeof createFunctions>): Caller {
  return ({ userId }, name, fields) =>
    functions[name].run({ auth: { uid: userId }, data: { userId, ...fields } } as CallableRequest)
}

/** Like `call` in test/support, with the dev entry's services unless others are given. */
export function serverWith(services: Services = {}): Caller {
  const standIns = { model: behindSwitch(standInModel), verifier: devStoreVerifier }
  return callerOf(createFunctions({ ...standIns, ...services }))
}

export function serverAnswering(answer: unknown): Caller {
  return serverWith({ model: { answer: async () => answer } })
}
