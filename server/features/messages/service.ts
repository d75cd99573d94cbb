export { canReach, hasBlocked } from './directory'
