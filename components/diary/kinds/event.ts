import { unbuiltPresenter } from '@/components/unbuilt'

export const eventPresenter = unbuiltPresenter
export const invitePresenter = unbuiltPresenter
