/** Hands a file to the system share sheet. A browser without one downloads it. */
import { Directory, File as DeviceFile, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform, type View } from 'react-native'

const SHARED_FOLDER = 'shared'

/** Removes the copy that the last share left on a phone. */
export function forgetSharedFile(): void {
  if (Platform.OS === 'web') return
  const folder = new Directory(Paths.cache, SHARED_FOLDER)
  if (folder.exists) folder.delete()
}

/** The file stays until the next share, since the receiving app may read it after the sheet closes. */
function saveForSharing(name: string, contents: string, encoding: 'utf8' | 'base64'): string {
  forgetSharedFile()
  const file = new DeviceFile(Paths.cache, SHARED_FOLDER, name)
  file.create({ intermediates: true })
  file.write(contents, { encoding })
  return file.uri
}

function download(file: File): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
  URL.revokeObjectURL(link.href)
}

/** view-shot is large on the web, so it stays out of the first download. */
export function loadViewShot(): Promise<typeof import('react-native-view-shot')> {
  return import('react-native-view-shot')
}

export async function sharePicture(
  view: View,
  name: string,
  title: string,
): Promise<'shared' | 'downloaded'> {
  const { captureRef } = await loadViewShot()
  if (Platform.OS !== 'web') {
    const png = await captureRef(view, {
      format: 'png',
      // view-shot's own files get random names.
      result: 'base64',
      // Otherwise iOS draws a tall view blank.
      useRenderInContext: true,
    })
    const uri = saveForSharing(`${name}.png`, png, 'base64')
    await shareAsync(uri, { dialogTitle: title, mimeType: 'image/png', UTI: 'public.png' })
    return 'shared'
  }
  const picture = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }))
  const file = new File([await picture.blob()], `${name}.png`, { type: 'image/png' })
  if (!('share' in navigator)) {
    download(file)
    return 'downloaded'
  }
  await navigator.share({ title, text: title, files: [file] }).catch((error: Error) => {
    // Closing the sheet is a choice, not a fault.
    if (error.name !== 'AbortError') throw error
  })
  return 'shared'
}

export async function shareJson(json: string, name: string, title: string): Promise<void> {
  if (Platform.OS === 'web')
    return download(new File([json], `${name}.json`, { type: 'application/json' }))
  await shareAsync(saveForSharing(`${name}.json`, json, 'utf8'), {
    dialogTitle: title,
    mimeType: 'application/json',
    UTI: 'public.json',
  })
}
