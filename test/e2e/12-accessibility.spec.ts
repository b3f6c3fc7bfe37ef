import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { SMALL_HOME } from './support/homes'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'
import { TOURS } from './support/tour'

// With nothing fading in, every colour is final when it is measured.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

/** Buttons fade from one theme's color to the other's. */
function settled(page: Page) {
  return page.evaluate(async () => {
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))
    for (const fade of document.getAnimations()) if (fade instanceof CSSTransition) fade.finish()
  })
}

/** Words that reach past the window's sides, and targets too small for a thumb. */
function misfits(page: Page) {
  return page.evaluate(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter((element) =>
        element.checkVisibility(),
      )
    const outside = shown('[dir=auto]:not(input)').filter((words) => {
      const { left, right } = words.getBoundingClientRect()
      return left < -1 || right > innerWidth + 1 || words.scrollWidth > words.clientWidth + 1
    })
    const small = shown('button, [role=checkbox], [role=radio], [role=switch], [role=tab]').filter(
      (target) => Math.min(target.offsetWidth, target.offsetHeight) < 44,
    )
    return [...outside, ...small].map((element) => element.ariaLabel ?? element.textContent)
  })
}

for (const [who, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing on any screen of a ${who}, light or dark`, async ({ phone, page }) => {
    test.slow()
    await tour(phone, async (stop) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme })
        await settled(page)
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`),
        )
        expect.soft(found, `${stop}, ${colorScheme}`).toEqual([])
      }
    })
  })

  test(`Large text: every screen of a ${who} fits and works at 200% on 320 points`, async ({
    phone,
    page,
  }) => {
    test.slow()
    await page.setViewportSize({ width: 320, height: 640 })
    await page.addInitScript(
      `addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%'))`,
    )
    await tour(phone, async (stop) => expect.soft(await misfits(page), stop).toEqual([]))
  })
}

async function tabTo({ page }: Phone, target: ReturnType<Phone['control']>) {
  await expect(target).toBeVisible()
  for (let presses = 0; presses < 40; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return
    await page.keyboard.press('Tab')
  }
  await expect(target).toBeFocused()
}

test('the keyboard alone ticks a step, and renames a room through a sheet that holds the focus', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  const press = async (target: ReturnType<Phone['control']>, key = 'Enter') => {
    await tabTo(phone, target)
    await page.keyboard.press(key)
  }
  await press(phone.control(/^Part of/))
  await press(phone.step('Scrub the pan'), 'Space')
  await expect(phone.step('Scrub the pan')).toBeChecked()
  await press(phone.control('Back'))
  await press(phone.control('Rooms', 'tab'))
  await press(phone.control('Options for Kitchen'))
  await press(phone.control('Rename'))
  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press('Tab')
    await expect(page.locator('[role=dialog] :focus')).toHaveCount(1)
  }
  await tabTo(phone, phone.field('Room name'))
  await page.keyboard.type('Galley')
  await page.keyboard.press('Enter')
  await phone.sees('Galley')
})

test("a new card is announced, and a timer's seconds are not", async ({ phone, page, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.tap('Done')
  await expect(page.locator('[aria-live=polite]', { hasText: 'Scrub the pan' })).toBeVisible()
  await phone.taps('Five-minute reset', 'Start')
  await expect(phone.timer).toHaveAccessibleName('5 minutes left')
  await expect(page.locator('[aria-live] [role=timer], [role=alert] [role=timer]')).toHaveCount(0)
})
