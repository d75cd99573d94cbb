import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'

import { Field } from '@/components/common/Field'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import type { FrameProps } from '@/components/common/Screen'
import type { Neighbour } from '@/domain/contracts/messages'
import { useDirectory } from '@/hooks/directory'

type Props = Pick<FrameProps, 'footer' | 'problem'> & {
  onPick?: (neighbour: Neighbour) => unknown
  /** A control or a mark at the end of a row. */
  trailing?: (neighbour: Neighbour) => ReactNode
}

/** A whole screen: the neighbours that the user can reach, with a search. */
export function DirectoryList({ onPick, trailing, ...frame }: Props): ReactElement {
  const [typed, setTyped] = useState('')
  const search = typed.trim()
  return (
    <ListScreen
      {...frame}
      list={useDirectory(search)}
      header={
        <Field
          label="Search by name or unit"
          icon="search-outline"
          value={typed}
          onChangeText={setTyped}
          maxLength={100}
          autoCorrect={false}
          enterKeyHint="search"
        />
      }
      empty={{
        icon: 'people-outline',
        title: search ? 'Nobody matches' : 'Nobody is listed yet',
        detail: 'Neighbours appear here once they switch on the directory in their profile.'
      }}
      renderItem={(neighbour) => (
        <Row
          initial
          title={neighbour.name}
          detail={`Unit ${neighbour.unitNumber}`}
          onPress={onPick && (() => onPick(neighbour))}
          trailing={trailing?.(neighbour)}
        />
      )}
    />
  )
}
