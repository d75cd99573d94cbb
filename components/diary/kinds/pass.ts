import { unbuiltPresenter } from '@/components/unbuilt'

export const passPresenter = unbuiltPresenter
