import { openDoor, readDoors } from '@/hooks/doors'
import { reportFailure } from '@/lib/command'
import { choose } from '@/lib/dialog'

import { iconOf, NO_DOORS, NOT_CONNECTED } from './wording'

async function chooseAndOpen(): Promise<void> {
  const { items, connected, lastUsedId } = await readDoors()
  const doors = connected
    ? [...items].sort((a, b) => Number(b.id === lastUsedId) - Number(a.id === lastUsedId))
    : []
  const chosen = await choose({
    title: 'Open a door',
    message: !connected ? NOT_CONNECTED : doors.length === 0 ? NO_DOORS : undefined,
    choices: doors.map((door) => ({
      label: door.name,
      value: door,
      icon: iconOf(door),
      detail: door.id === lastUsedId ? 'Last used' : undefined
    }))
  })
  if (chosen) await openDoor(chosen)
}

export const useQuickDoor = (): (() => unknown) => () => chooseAndOpen().catch(reportFailure)
