// Turns a functions entry into a folder that the emulator can load and the Firebase CLI can deploy.
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { build } from 'esbuild'
import functionsPackage from '../../../functions/package.json'
import rootPackage from '../../../package.json'

export async function bundleFunctions(entry: string, outDir: string): Promise<void> {
  // Cloud Functions installs these two. The rest is bundled: it cannot install a workspace package.
  const dependencies = {
    'firebase-admin': functionsPackage.dependencies['firebase-admin'],
    'firebase-functions': functionsPackage.dependencies['firebase-functions'],
  }
  await build({
    entryPoints: [entry],
    outfile: path.join(outDir, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'silent',
  })
  const manifest = {
    name: 'sunpatch-functions',
    version: functionsPackage.version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
    overrides: Object.fromEntries(
      Object.entries(rootPackage.overrides).filter(([name]) => name.startsWith('@firebase/')),
    ),
  }
  await writeFile(path.join(outDir, 'package.json'), JSON.stringify(manifest, null, 2))
}
