import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,mobile,functions}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{server,rules,native}/**'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{server,rules}/**/*.test.ts'],
          setupFiles: ['./dev/scripts/lib/serverTestSetup.ts'],
          // The Functions emulator starts a process for each concurrent call, which is slow.
          fileParallelism: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
})
