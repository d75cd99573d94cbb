import { go } from '@/lib/navigation'

export const useQuickCar = (): (() => unknown) => () => go('CallCar')
