export { sendCode, withCode } from './codes'
export { parseContact, reachableContact } from './contact'
export { endSessions, startSession } from './sessions'
