/** One browser standing in for one phone, driven by the words on its screen. */
import { expect, type Page } from '@playwright/test'
import type { Login } from '../../../dev/functions/client'

type Role = Parameters<Page['getByRole']>[0]
type Name = string | RegExp

export class Phone {
  constructor(readonly page: Page) {}

  /** A sheet or dialog is last on the page, so its control wins over one that it covers. */
  control(name: Name, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last()
  }

  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  field(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true })
  }

  tap(name: Name, role: Role = 'button') {
    return this.control(name, role).click()
  }

  /** Taps each button in turn. */
  async taps(...names: Name[]) {
    for (const name of names) await this.tap(name)
  }

  openTab(name: 'Today' | 'Rooms' | 'Momentum') {
    return this.tap(name, 'tab')
  }

  step(text: string) {
    return this.page.getByRole('checkbox', { name: text })
  }

  async sees(...texts: Name[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible()
  }

  seesNo(text: Name) {
    return expect(this.text(text)).toHaveCount(0)
  }

  /** The step on Today's card, or the one that a run puts forward. */
  get offered() {
    return this.page.getByRole('heading', { level: 2 }).first()
  }

  get timer() {
    return this.page.getByRole('timer')
  }

  get listed() {
    return this.page.getByRole('listitem')
  }

  async submitLogin({ email, password }: Login, button: 'Sign up' | 'Sign in') {
    await this.field('Email').fill(email)
    await this.field('Password').fill(password)
    await this.tap(button)
  }

  async openRoom(name: string) {
    await this.openTab('Rooms')
    await this.tap(new RegExp(`^${name}`))
  }

  async openTask(room: string, title: string) {
    await this.openRoom(room)
    await this.tap(new RegExp(`^${title}`))
  }

  async add(button: Name, label: string, text: string) {
    await this.tap(button)
    await this.field(label).fill(text)
    await this.tap('Add')
  }

  async choosePhoto(photo: Buffer) {
    const chooser = this.page.waitForEvent('filechooser')
    await this.tap('Choose a photo')
    await (await chooser).setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer: photo })
  }

  setOffline(offline: boolean) {
    return this.page.context().setOffline(offline)
  }

  /** Fetches what other devices did, and ends where it began. */
  async sync() {
    await this.tap('Settings')
    await this.sees('Everything is backed up')
    const pulled = this.page.waitForResponse(
      (reply) => reply.url().endsWith('/syncPull') && reply.request().method() === 'POST',
    )
    await this.tap(/^Everything is backed up/)
    await pulled
    await this.sees('Everything is backed up')
    await this.tap('Back')
  }

  async signOut() {
    await this.taps('Settings', 'Sign out')
    await this.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
    await this.sees('Sign In')
  }

  /** Moves the wall clock without running any timer, as a locked phone does. */
  setClock(time: number | string) {
    return this.page.clock.setSystemTime(time)
  }

  async skipAhead(minutes: number) {
    await this.setClock((await this.page.evaluate(() => Date.now())) + minutes * 60_000)
  }

  storedText() {
    return this.page.evaluate(() => JSON.stringify(localStorage))
  }
}
