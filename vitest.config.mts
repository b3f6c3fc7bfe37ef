import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{core,mobile,functions}/src/**/*.test.ts',
            'test/{sync,formats,wording}/**/*.test.ts',
          ],
        },
      },
    ],
  },
})
