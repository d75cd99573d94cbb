export { sendCode, withCode } from './codes'
export { parseContact } from './contact'
export { endSessions, startSession } from './sessions'
