import type { Order } from '@/domain/contracts/dining'
import type { Dish } from '@/domain/contracts/venues'
import { dietWarning } from '@/domain/rules/menu'
import type { OrderMode } from '@/domain/rules/orders'
import type { Instant } from '@/domain/rules/time'
import { cacheOwner } from '@/lib/cache'
import { confirm } from '@/lib/dialog'
import { account, currentAccount } from '@/lib/session'
import { createStore } from '@/lib/store'
import { toast } from '@/lib/toast'

import { readOnce } from './queries'

export const wizardSteps = ['Venue', 'How', 'When', 'Items', 'Cart'] as const
type WizardStep = (typeof wizardSteps)[number]

/** Prices are not kept: they come from the menu as it is now. */
export type CartLine = { itemId: string; name: string; qty: number; despiteDiet: boolean }
export type Cart = {
  step: WizardStep
  venueId?: string
  mode?: OrderMode
  time?: Instant | 'soonest'
  lines: CartLine[]
  notes: string
}

const emptyCart: Cart = { step: 'Venue', lines: [], notes: '' }

/** The order being put together. It outlives its screens, so leaving them loses nothing. */
export const cart = createStore(emptyCart)

export const changeCart = (values: Partial<Cart>): void => cart.set({ ...cart.get(), ...values })
export const clearCart = (): void => cart.set(emptyCart)

/** Answers with no dish behind them are not worth coming back to. */
export function forgetEmptyCart(): void {
  if (cart.get().lines.length === 0) clearCart()
}

let owner = cacheOwner(account.get())
account.subscribe(() => {
  if (owner !== cacheOwner(account.get())) clearCart()
  owner = cacheOwner(account.get())
})

/** The first question that is still open. */
export function nextStep({ venueId, mode, time, lines }: Cart): WizardStep {
  if (!venueId) return 'Venue'
  if (!mode) return 'How'
  if (!time) return 'When'
  return lines.length === 0 ? 'Items' : 'Cart'
}

/** Records an answer and moves the wizard on. */
export function answer(values: Partial<Cart> = {}): void {
  const answered = { ...cart.get(), ...values }
  cart.set({ ...answered, step: nextStep(answered) })
}

const mayDropCart = async (): Promise<boolean> =>
  cart.get().lines.length === 0 ||
  confirm({
    title: 'Start a new order?',
    message: 'The dishes now in your cart will be removed.',
    label: 'Start a new order',
    closeLabel: 'Keep my cart',
    danger: true
  })

/** An order is from one venue. Resolves with false if the user keeps the cart of another. */
export async function switchVenue(venueId: string): Promise<boolean> {
  if (cart.get().venueId === venueId) return true
  if (!(await mayDropCart())) return false
  cart.set({ ...emptyCart, venueId, step: 'How' })
  return true
}

/** Null if the dish clashes with the user's diet and they decide against it. */
async function lineFor(dish: Dish, qty: number): Promise<CartLine | null> {
  const message = dietWarning(dish, currentAccount().user.dietaryTags)
  if (
    message &&
    !(await confirm({
      title: 'This does not suit your diet',
      message,
      label: 'Add anyway',
      closeLabel: 'Leave it out'
    }))
  )
    return null
  return { itemId: dish.id, name: dish.name, qty, despiteDiet: message !== null }
}

/** Resolves with whether the dish is in the cart. */
export async function addDish(dish: Dish): Promise<boolean> {
  if (cart.get().lines.some((line) => line.itemId === dish.id)) return true
  const line = await lineFor(dish, 1)
  if (!line || !(await switchVenue(dish.venueId))) return false
  changeCart({ lines: [...cart.get().lines, line] })
  return true
}

export function setQuantity(itemId: string, qty: number): void {
  const { step, lines } = cart.get()
  const kept = lines
    .map((line) => (line.itemId === itemId ? { ...line, qty } : line))
    .filter((line) => line.qty > 0)
  changeCart({ lines: kept, step: step === 'Cart' && kept.length === 0 ? 'Items' : step })
}

/** Fills the cart with what can still be had of an earlier order. Resolves with whether it did. */
export async function refillCart({ venueId, mode, notes, ...earlier }: Order): Promise<boolean> {
  const menu = await readOnce('GET /venues/:id', { params: { id: venueId } })
  if (!menu.active) throw new Error(`${menu.name} no longer takes orders.`)
  if (!(await mayDropCart())) return false
  const lines: CartLine[] = []
  const missing: string[] = []
  for (const { itemId, name, qty } of earlier.lines) {
    const dish = menu.dishes.find(({ id, available }) => id === itemId && available)
    const line = dish && (await lineFor(dish, qty))
    if (line) lines.push(line)
    if (!dish) missing.push(name)
  }
  if (missing.length > 0) toast({ title: 'Not available now', detail: missing.join(', ') })
  cart.set({ step: 'When', venueId, mode, notes, lines })
  return true
}
