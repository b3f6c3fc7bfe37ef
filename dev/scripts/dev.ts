// npm run dev: the emulators, a sample account and the app. With --phone, a phone can reach them.
import { parseArgs } from 'node:util'
import { lanNetwork } from 'lan-network'
import { seedSampleAccount } from '../sample/seedSampleAccount'
import { startDevServer } from './lib/expo'
import { appAddress, phoneNetwork, THIS_COMPUTER } from './lib/network'
import { requireEmulatorTools, requireFreePorts } from './lib/prerequisites'
import { runScript, untilInterrupted } from './lib/script'
import { chosenStack } from './lib/stack'
import { startEmulators } from './lib/startEmulators'

runScript(async () => {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values
  const network = phone ? phoneNetwork(await lanNetwork()) : THIS_COMPUTER
  const stack = chosenStack()
  const { release, ...portsInUse } = stack.ports
  requireEmulatorTools()
  await requireFreePorts(Object.values(portsInUse), network.listenOn)

  console.log('Starting the emulators and building the app. The first time takes a minute or two.')
  const services = await Promise.all([
    startEmulators(stack, { keepData: true, network }),
    startDevServer(stack, network),
  ])
  const { email, password } = await seedSampleAccount(stack.ports)

  console.log(`\nSunpatch is ready at ${appAddress(network, stack.ports.app)}\n`)
  if (phone) console.log('Open it in Expo Go. Anyone on this network can reach the emulators.')
  console.log(`Sign up, or sign in to the sample account: ${email} / ${password}`)
  console.log('Ctrl-C stops everything and keeps your data.\n')
  for (const service of services) service.echo()
  await untilInterrupted()
})
