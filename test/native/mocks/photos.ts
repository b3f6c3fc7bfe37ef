/** The native picker and manipulator. An image is a file that holds its size as JSON. */
import { randomUUID } from 'node:crypto'
import { File, Paths } from 'expo-file-system'
import { phone } from './phone'

type Size = { width: number; height: number }

function cacheFile(contents: string) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`)
  file.write(contents)
  return file
}

function pick(source: 'camera' | 'library') {
  phone.pickersOpened.push(source)
  const { photo } = phone
  if (photo === null) return { canceled: true, assets: null }
  const { uri } = cacheFile(typeof photo === 'string' ? photo : JSON.stringify(photo))
  // The picker's types allow a size of 0, so the app may not lean on it.
  return { canceled: false, assets: [{ uri, width: 0, height: 0 }] }
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }),
  launchImageLibraryAsync: async () => pick('library'),
  async launchCameraAsync() {
    if (!phone.cameraAllowed) throw new Error('Missing camera permission')
    return pick('camera')
  },
}

function holdBitmap() {
  phone.bitmapsHeld += 1
  return { release: () => (phone.bitmapsHeld -= 1) }
}

function image(size: Size) {
  return {
    ...size,
    ...holdBitmap(),
    async saveAsync({ format, base64 }: { format: string; base64?: boolean }) {
      const file = cacheFile(JSON.stringify({ ...size, format }))
      return { ...size, uri: file.uri, base64: base64 ? file.base64Sync() : undefined }
    },
  }
}

export const imageManipulator = {
  manipulate(uri: string) {
    let wanted: Partial<Size> = {}
    return {
      ...holdBitmap(),
      resize(size: Partial<Size>) {
        wanted = size
        return this
      },
      async renderAsync() {
        const { width, height }: Size = JSON.parse(new File(uri).textSync())
        const scale = wanted.width ? wanted.width / width : (wanted.height ?? height) / height
        return image({ width: Math.round(width * scale), height: Math.round(height * scale) })
      },
    }
  },
}
