import { unbuiltOffer } from '@/components/unbuilt'

export const dishOffer = unbuiltOffer
