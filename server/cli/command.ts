/** Where the package's own files are. */
export type Installation = { webFolder: string }

export type Invocation = Installation & {
  options: Record<string, string | boolean | undefined>
  file: string | undefined
}

export type Command = {
  summary: string
  /** How --help writes the file argument, if the command takes one. */
  file?: string
  details: string
  options?: Record<string, { type: 'string' | 'boolean'; about: string }>
  /** Throws an error whose message is fit to print. */
  run: (invocation: Invocation) => Promise<void>
}
