import { unbuiltOffer } from '@/components/unbuilt'

export const eventOffer = unbuiltOffer
