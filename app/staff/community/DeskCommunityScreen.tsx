import type { ReactElement } from 'react'

import { CommunityLists } from '@/components/community/CommunityLists'

export const DeskCommunityScreen = (): ReactElement => <CommunityLists />
