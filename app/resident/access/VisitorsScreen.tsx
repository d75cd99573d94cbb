import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { describe, openItem } from '@/components/diary/describe'
import { useViewpoint } from '@/hooks/clock'
import { usePasses } from '@/hooks/passes'
import { go } from '@/lib/navigation'

export function VisitorsScreen(): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={usePasses()}
      empty={{
        icon: 'person-add-outline',
        title: 'No passes yet',
        detail: 'Make one, and your guest can scan in at the gate.'
      }}
      footer={<Button label="New pass" icon="add" onPress={() => go('NewPass')} />}
      renderItem={(pass) => {
        const { when, tag } = describe(pass, view)
        return (
          <Row
            initial
            title={pass.guestName}
            detail={when}
            tag={tag}
            onPress={() => openItem(pass)}
          />
        )
      }}
    />
  )
}
