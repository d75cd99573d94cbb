import { messageContract } from '@/domain/contracts/messages'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const messagesFeature: Feature = { routes: implement(messageContract, {}) }
