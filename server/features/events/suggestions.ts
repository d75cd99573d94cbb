import { unbuiltSuggestions } from '@/server/features/unbuilt'

export const eventSuggestions = unbuiltSuggestions('event')
