/**
 * The functions run inside the test, on the Auth and Firestore emulators. That lets a test hand in
 * its own services, and make many calls at once: the Functions emulator starts a process for each.
 */
import { createFunctions } from '@sunpatch/functions/createFunctions'
import { devStoreVerifier } from '../../../dev/functions/devStoreVerifier'
import { standInModel } from '../../../dev/functions/standInModel'
import '../../support/firestore'

export function callerOf(functions) {
  return ({ userId }, name, fields = {}) =>
    functions[name].run({ auth: { uid: userId }, data: { userId, ...fields } })
}

/** Like `call` in test/support, with the dev entry's services unless others are given. */
export function serverWith(services = {}) {
  return callerOf(createFunctions({ model: standInModel, verifier: devStoreVerifier, ...services }))
}

export function serverAnswering(answer) {
  return serverWith({ model: { answer: async () => answer } })
}
