import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    OrderFood: undefined
    Dining: undefined
    Menu: { id: string }
    Orders: undefined
    /** In a browser, the card processor's page comes back here with its token. */
    PayOrder: { id: string; token?: string }
  }
}

export const diningRoutes: Routes = {
  OrderFood: { title: 'Order food', path: 'dining/order' },
  Dining: { title: 'Dining', path: 'dining' },
  Menu: { title: 'Menu', path: 'dining/menu/:id' },
  Orders: { title: 'Your orders', path: 'dining/orders' },
  PayOrder: { title: 'Payment', path: 'dining/pay/:id' }
}
