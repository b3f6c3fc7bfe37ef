// Turns a functions entry into a folder that the emulator can load and the Firebase CLI can deploy.
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { build } from 'esbuild'
import functionsPackage from '../../../functions/package.json'
import rootPackage from '../../../package.json'
import { fromRoot } from './stack'

/** Resolves with the files that went into the bundle, as paths from the repository's root. */
export async function bundleFunctions(entry: string, outDir: string): Promise<string[]> {
  // Cloud Functions installs these two. The rest is bundled: it cannot install a workspace package.
  const dependencies = {
    'firebase-admin': functionsPackage.dependencies['firebase-admin'],
    'firebase-functions': functionsPackage.dependencies['firebase-functions'],
  }
  const { metafile } = await build({
    absWorkingDir: fromRoot(),
    entryPoints: [entry],
    outfile: path.join(outDir, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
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
  return Object.keys(metafile.inputs)
}
