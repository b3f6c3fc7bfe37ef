/** Photos drawn in the browser. The stand-in model takes a very plain one to show no room. */
import type { Page } from '@playwright/test'

export const PHOTO_LOCATION = 'GPS 51.5N 0.1W'

/** A JPEG with an EXIF segment that holds a location. */
export async function drawPhoto(page: Page, { width = 2400, height = 1800, things = 400 } = {}) {
  const base64 = await page.evaluate(
    ({ width, height, things }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height })
      const pen = canvas.getContext('2d')!
      for (let thing = 1; thing <= things; thing++) {
        pen.fillStyle = `hsl(${thing * 47} 50% 60%)`
        pen.fillRect((thing * 389) % width, (thing * 211) % height, 140, 90)
      }
      return canvas.toDataURL('image/jpeg').split(',')[1]!
    },
    { width, height, things },
  )
  const jpeg = Buffer.from(base64, 'base64')
  const exif = Buffer.from(`Exif\0\0II*\0\x08\0\0\0\0\0\0\0\0\0${PHOTO_LOCATION}`, 'latin1')
  const header = Buffer.from([0xff, 0xe1, 0, exif.length + 2])
  return Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)])
}
