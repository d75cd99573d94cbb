import { unbuiltPresenter } from '@/components/unbuilt'

export const orderPresenter = unbuiltPresenter
