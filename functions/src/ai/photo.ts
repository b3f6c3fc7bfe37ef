/** Checks an uploaded photo. It lives in memory for one call, and is never stored or logged. */
import { PHOTO_BYTES_LIMIT } from '@sunpatch/core'
import { HttpsError } from 'firebase-functions/https'

export interface Photo {
  mediaType: string
  bytes: Buffer
}

/** How each accepted kind of file begins, in hex. */
const SIGNATURES = [
  { mediaType: 'image/jpeg', opening: /^ffd8ff/ },
  { mediaType: 'image/png', opening: /^89504e470d0a1a0a/ },
  { mediaType: 'image/webp', opening: /^52494646.{8}57454250/ },
]
const SIGNATURE_BYTES = 12

export function readPhoto(base64: string): Photo {
  const bytes = Buffer.from(base64, 'base64')
  if (bytes.length > PHOTO_BYTES_LIMIT) {
    throw new HttpsError('invalid-argument', 'The photo is over 2 MB.')
  }
  const start = bytes.toString('hex', 0, SIGNATURE_BYTES)
  const signature = SIGNATURES.find(({ opening }) => opening.test(start))
  // Node skips characters that are not base64, so only encoding again shows that there were none.
  if (!signature || bytes.toString('base64') !== base64) {
    throw new HttpsError('invalid-argument', 'The photo is not a JPEG, PNG or WebP in base64.')
  }
  return { mediaType: signature.mediaType, bytes }
}
