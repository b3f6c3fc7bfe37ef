/** The native share sheet and view capture. */
import { randomUUID } from 'node:crypto'
import { screen, within } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { phone } from './phone'

export const shareSheet = {
  async shareAsync(uri: string, options: object) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported')
    const file = new File(uri)
    phone.shared.push({ ...options, name: file.name, contents: file.textSync() })
  },
}

/** A picture is the words inside the captured view, one line each. */
export async function captureRef(view: unknown, { result = 'tmpfile' }) {
  const picture = within(screen.UNSAFE_root.find(({ instance }) => instance === view))
    .getAllByText(/./)
    .map(({ children }) => children.join(''))
    .join('\n')
  if (result === 'base64') return Buffer.from(picture).toString('base64')
  const file = new File(Paths.cache, `${randomUUID()}.png`)
  file.write(picture)
  return file.uri
}
