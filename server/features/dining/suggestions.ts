import { unbuiltSuggestions } from '@/server/features/unbuilt'

export const dishSuggestions = unbuiltSuggestions('dish')
