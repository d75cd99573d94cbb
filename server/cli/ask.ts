import readline from 'node:readline/promises'

export const atTerminal = Boolean(process.stdin.isTTY && process.stdout.isTTY)

export async function ask(question: string): Promise<string> {
  const terminal = readline.createInterface({ input: process.stdin, output: process.stdout })
  terminal.on('SIGINT', () => process.exit(130))
  return (await terminal.question(`${question} `).finally(() => terminal.close())).trim()
}
