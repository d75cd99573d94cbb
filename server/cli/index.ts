import { parseArgs } from 'node:util'

import { SETTINGS_FILE } from '@/server/settings'

import { backupCommand, restoreCommand } from './backup'
import type { Command, Installation } from './command'
import { demoCommand } from './demo'
import { importCommand } from './import'
import { initCommand } from './init'
import { serveCommand } from './serve'

const commands = new Map<string, Command>([
  ['demo', demoCommand],
  ['init', initCommand],
  ['import', importCommand],
  ['serve', serveCommand],
  ['backup', backupCommand],
  ['restore', restoreCommand]
])

const table = (rows: [string, string][]): string =>
  rows.map(([name, about]) => `  ${name.padEnd(16)} ${about}`).join('\n')

const overview = `Usage: concierge <command> [--help]

${table([...commands].map(([name, { summary }]) => [name, summary]))}

Settings come from the environment, or from ${SETTINGS_FILE} in the current folder.
They are listed in docs/operating.md, which is in this package.`

const helpFor = (name: string, { summary, file, details, options = {} }: Command): string =>
  [
    `Usage: concierge ${name} ${file ?? ''}`.trim(),
    `${summary}.\n${details}`,
    table(Object.entries(options).map(([option, { about }]) => [`--${option}`, about]))
  ]
    .join('\n\n')
    .trim()

export async function runCommandLine(
  [name, ...args]: string[],
  installation: Installation
): Promise<void> {
  if (!name || ['--help', '-h', 'help'].includes(name)) return console.log(overview)
  const command = commands.get(name)
  if (!command) throw new Error(`There is no command "${name}".\n\n${overview}`)
  const options = { ...command.options, help: { type: 'boolean', short: 'h' } } as const
  // Node's own message for this is about positional arguments.
  for (const token of parseArgs({ args, options, strict: false, tokens: true }).tokens)
    if (token.kind === 'option' && !Object.hasOwn(options, token.name))
      throw new Error(`There is no option ${token.rawName}.\n\n${helpFor(name, command)}`)
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true })
  if (values.help) return console.log(helpFor(name, command))
  const extra = positionals[command.file ? 1 : 0]
  if (extra !== undefined)
    throw new Error(`"${extra}" is not expected here. Put quotes around anything that has spaces.`)
  await command.run({ ...installation, options: values, file: positionals[0] })
}
