import type { ReactElement } from 'react'

import { CommunityLists } from '@/components/community/CommunityLists'

export const CommunityScreen = (): ReactElement => <CommunityLists title="Community" />
