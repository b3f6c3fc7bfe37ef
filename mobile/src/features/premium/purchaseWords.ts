/** What the app says about prices, and about how a purchase or a restore went. */
import type { Product, ProductId } from '@sunpatch/core'

export type StoreVerdict = 'premium' | 'nothing' | 'ended' | 'unverified' | 'otherAccount'

export const PLAN_NAMES: Record<ProductId, string> = { monthly: 'Monthly', annual: 'Annual' }
const PERIODS: Record<ProductId, string> = { monthly: 'month', annual: 'year' }

export const OUTCOME_WORDS: Record<StoreVerdict, string> = {
  premium: 'Premium is on.',
  nothing: 'The store has no earlier purchase to restore.',
  ended: 'That subscription has ended. You can start a new one any time.',
  unverified:
    "The purchase couldn't be confirmed yet. If you were charged, try Restore in a moment.",
  otherAccount:
    'That subscription belongs to another Sunpatch account. Sign in to that one to use it.',
}

export const STORE_UNREACHABLE =
  "Couldn't connect. If you were charged, premium turns on by itself once you're back online."

export function billedPrice({ id, price }: Product): string {
  return `${price} per ${PERIODS[id]}`
}

export function purchaseTerms(product: Product): string {
  const trial = product.trialDays > 0 ? `Free for ${product.trialDays} days, then ` : ''
  return `${trial}${billedPrice(product)}. Renews until you cancel, which you can do any time in your store's subscription settings.`
}
