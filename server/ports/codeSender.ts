export type Contact = { channel: 'email' | 'phone'; target: string }

export type CodeSender = {
  channels: Contact['channel'][]
  /** Rejects if the code did not go out. */
  send: (contact: Contact, code: string) => Promise<void>
}

export const printingCodeSender: CodeSender = {
  channels: ['email', 'phone'],
  send: async ({ target }, code) => console.log(`Sign-in code for ${target}: ${code}`)
}
