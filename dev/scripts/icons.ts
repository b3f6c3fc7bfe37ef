// npm run icons: draws the images in mobile/assets from the mark.
import { chromium } from '@playwright/test'
import { MARK } from '../../mobile/src/ui/markShape'
import { chromiumLaunchOptions } from './lib/chromium'
import { beforeExit, runScript } from './lib/script'
import { fromRoot } from './lib/stack'

const SUN = '#F4BE4F'
const BAND = '#2F6B52'

/** `markWidth` and `cornerRadius` are shares of the image's side. */
type Icon = {
  file: string
  side: number
  markWidth: number
  ground?: string
  cornerRadius?: number
}

const ICONS: Icon[] = [
  { file: 'icon.png', side: 1024, markWidth: 0.68, ground: BAND },
  // Android may crop these two to a circle about three fifths as wide as the image.
  { file: 'adaptive-icon.png', side: 1024, markWidth: 0.46 },
  { file: 'splash-icon.png', side: 1024, markWidth: 0.56 },
  { file: 'favicon.png', side: 48, markWidth: 0.8, ground: BAND, cornerRadius: 0.22 },
]

function drawIcon({ side, markWidth, ground = 'none', cornerRadius = 0 }: Icon): string {
  const scale = (side * markWidth) / MARK.width
  const left = (side - MARK.width * scale) / 2
  // The mark is heaviest at its foot, so it looks centered when it sits a little high.
  const top = side / 2 - MARK.height * scale * 0.56
  return `<svg width="${side}" height="${side}" style="position: fixed; inset: 0">
    <rect width="${side}" height="${side}" rx="${side * cornerRadius}" fill="${ground}" />
    <path d="${MARK.path}" transform="translate(${left} ${top}) scale(${scale})" fill="${SUN}" />
  </svg>`
}

runScript(async () => {
  const browser = await chromium.launch(chromiumLaunchOptions())
  beforeExit(() => browser.close())
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.side, height: icon.side } })
    await page.setContent(drawIcon(icon))
    await page.screenshot({ path: fromRoot('mobile/assets', icon.file), omitBackground: true })
    console.log(`Drew mobile/assets/${icon.file}`)
  }
})
