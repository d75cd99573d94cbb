import { unbuiltPresenter } from '@/components/unbuilt'

export const conciergePresenter = unbuiltPresenter
