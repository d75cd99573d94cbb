import { unbuiltPresenter } from '@/components/unbuilt'

export const valetPresenter = unbuiltPresenter
