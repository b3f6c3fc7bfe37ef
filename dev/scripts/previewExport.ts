// npm run preview:export [-- release]: rebuilds one of the web builds that a preview is serving.
import { PlainError, runScript } from './lib/script'
import { chosenStack, TEST_OFFSET } from './lib/stack'
import { exportWebBuild, WEB_BUILDS } from './lib/webBuilds'

runScript(async () => {
  const build = WEB_BUILDS.find((name) => name === (process.argv[2] ?? 'app'))
  if (!build) throw new PlainError(`Name one of these builds: ${WEB_BUILDS.join(', ')}.`)
  await exportWebBuild(chosenStack(TEST_OFFSET), build)
})
