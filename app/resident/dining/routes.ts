import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    OrderFood: undefined
    Dining: undefined
  }
}

export const diningRoutes: Routes = {
  OrderFood: { title: 'Order food', path: 'dining/order' },
  Dining: { title: 'Dining', path: 'dining' }
}
