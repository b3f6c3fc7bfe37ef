/** What a store has to offer for Sunpatch to sell premium through it. */
import type { ProductId } from '../domain/entitlement'

export interface Product {
  id: ProductId
  /** The price billed each period, formatted by the store. */
  price: string
  /** Zero when this buyer gets no trial. */
  trialDays: number
}

/** Grants nothing until the server has verified its proof. */
export interface Purchase {
  proof: string
}

export interface Billing {
  getProducts(): Promise<Product[]>
  /** Null when the buyer backs out. */
  purchase(productId: ProductId): Promise<Purchase | null>
  /** Asks the store for an earlier purchase, and may prompt for the store's sign-in. */
  restore(): Promise<Purchase | null>
  /** The purchase that the store already holds on this device, without a prompt. */
  getEntitlement(): Promise<Purchase | null>
}
