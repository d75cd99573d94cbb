export { inviteToEvent } from './invites'
