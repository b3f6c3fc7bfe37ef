/** A store with fixed products that charges nothing. The dev verifier vouches for its purchases. */
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Billing, Product, Purchase } from '@sunpatch/core'
import { randomUUID } from 'expo-crypto'
import { writeProof } from '../functions/devStoreVerifier'

const PRODUCTS: Product[] = [
  { id: 'monthly', price: '$4.99', trialDays: 7 },
  { id: 'annual', price: '$29.99', trialDays: 7 },
]
const LAST_PURCHASE_KEY = 'dev-store-purchase'

export function createLocalBilling({ reachable = true, backsOut = false } = {}): Billing {
  function reachStore(): void {
    if (!reachable) throw new Error('The dev store is switched off')
  }

  async function lastPurchase(): Promise<Purchase | null> {
    reachStore()
    const proof = await AsyncStorage.getItem(LAST_PURCHASE_KEY)
    return proof === null ? null : { proof }
  }

  return {
    async getProducts() {
      reachStore()
      return PRODUCTS
    },
    async purchase(productId) {
      reachStore()
      if (backsOut) return null
      const proof = writeProof({
        productId,
        originalTransactionId: randomUUID(),
        purchasedAt: Date.now(),
      })
      await AsyncStorage.setItem(LAST_PURCHASE_KEY, proof)
      return { proof }
    },
    restore: lastPurchase,
    getEntitlement: lastPurchase,
  }
}
