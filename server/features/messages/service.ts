export { canReach, hasBlocked } from './directory'
export { appendMessage, sendMessage } from './sending'
export { nameOf, reachThread, threadOf } from './threads'
