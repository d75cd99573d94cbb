import { memo } from 'react'
import type { ReactElement } from 'react'

import type { DiaryItem } from '@/domain/contracts/home'
import type { Diary } from '@/domain/rules/diary'
import type { Viewpoint } from '@/utils/when'

import { pickSpotlight } from './describe'
import { NowCard } from './NowCard'
import { ParcelsCard } from './ParcelsCard'
import { QuickButtons } from './QuickButtons'

type Props = { diary: Diary<DiaryItem>; view: Viewpoint; livesHere: boolean }

/** What stands between Home's greeting and its day strip. */
export const Highlights = memo(function Highlights({
  diary,
  view,
  livesHere
}: Props): ReactElement {
  const spotlight = pickSpotlight(
    [...diary.days.flatMap((day) => day.items), ...diary.later.filter((item) => item.change)],
    view
  )
  const parcels = diary.waiting.filter((item) => item.kind === 'parcel')
  return (
    <>
      {spotlight && <NowCard spotlight={spotlight} />}
      {livesHere && <QuickButtons />}
      {parcels.length > 0 && <ParcelsCard parcels={parcels} view={view} />}
    </>
  )
})
