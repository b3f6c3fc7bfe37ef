/** Takes or picks a photo and shrinks it. Only the returned base64 is left: no file, no EXIF. */
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker'
import { Platform } from 'react-native'

const LONGEST_SIDE = 1024

/** A photo is a JPEG in base64, or null when the user backs out. */
export interface Camera {
  requestPermission(): Promise<boolean>
  takePhoto(): Promise<string | null>
  choosePhoto(): Promise<string | null>
}

/** The picker and the manipulator hand over copies in the app's cache, never the user's original. */
function discard(uri: string): void {
  if (Platform.OS === 'web') URL.revokeObjectURL(uri)
  else new File(uri).delete()
}

async function shrink({ assets }: ImagePickerResult): Promise<string | null> {
  const picked = assets?.[0]
  if (!picked) return null
  const context = ImageManipulator.manipulate(picked.uri)
  let upright: ImageRef | undefined
  let small: ImageRef | undefined
  try {
    // The picker's own width and height can be those before the photo is turned upright.
    upright = await context.renderAsync()
    const { width, height } = upright
    if (Math.max(width, height) > LONGEST_SIDE) {
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
    }
    small = await context.renderAsync()
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true })
    discard(saved.uri)
    return saved.base64 ?? null
  } finally {
    // A 12-megapixel bitmap takes 48 MB, which is too much to leave for the garbage collector.
    for (const held of [context, upright, small]) held?.release()
    discard(picked.uri)
  }
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: () => launchCameraAsync({ mediaTypes: 'images' }).then(shrink),
  choosePhoto: () => launchImageLibraryAsync({ mediaTypes: 'images' }).then(shrink),
}
