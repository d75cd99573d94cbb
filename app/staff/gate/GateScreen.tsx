import { useState } from 'react'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/common/IconButton'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { WithDoors } from '@/components/doors/WithDoors'
import { iconOf } from '@/components/doors/wording'
import { Scanner } from '@/components/gate/Scanner'
import type { AccessPoint } from '@/domain/contracts/doors'
import { choose } from '@/lib/dialog'
import { go } from '@/lib/navigation'

export function GateScreen(): ReactElement {
  const [doorId, setDoorId] = useState<string>()
  async function chooseDoor(doors: AccessPoint[]): Promise<void> {
    const chosen = await choose({
      title: 'Which door are you at?',
      choices: doors.map((door) => ({ label: door.name, value: door.id, icon: iconOf(door) }))
    })
    if (chosen) setDoorId(chosen)
  }
  return (
    <WithDoors title="Gate">
      {(doors) => {
        const door = doors.find(({ id }) => id === doorId) ?? doors[0]
        return (
          <Screen
            title="Gate"
            titleAction={
              <IconButton
                icon="reader-outline"
                label="Access log"
                onPress={() => go('AccessLog')}
              />
            }>
            <Row
              icon={iconOf(door)}
              title={door.name}
              detail="Codes are checked for this door"
              onPress={() => chooseDoor(doors)}
            />
            <Scanner key={door.id} accessPointId={door.id} />
          </Screen>
        )
      }}
    </WithDoors>
  )
}
