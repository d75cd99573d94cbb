import type { ReactElement } from 'react'

import { DirectoryList } from '@/components/directory/DirectoryList'
import { DeskButton } from '@/components/messages/DeskButton'
import { replaceWith } from '@/lib/navigation'

const open = (peerId: string): void => replaceWith('Conversation', { peerId })

export const NewMessageScreen = (): ReactElement => (
  <DirectoryList onPick={({ id }) => open(id)} footer={<DeskButton open={open} />} />
)
