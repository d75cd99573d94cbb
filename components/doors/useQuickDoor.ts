import { goToTab } from '@/lib/navigation'

export const useQuickDoor = (): (() => unknown) => () => goToTab('Access')
