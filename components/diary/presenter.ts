import type { Fact } from '@/components/common/Facts'
import type { IconName } from '@/constants/icons'
import type { Viewpoint } from '@/utils/when'

export type DiaryAction = {
  label: string
  icon: IconName
  /** Returning a promise keeps the control busy until it settles. */
  run: () => unknown
  danger?: boolean
  /** Also uncovered by a swipe, under this short label. */
  swipe?: string
  /** Also shown on the row itself, as a chip. */
  inline?: 'primary' | 'secondary'
}

/** The highest rank takes the Now card; among equals, the earliest. */
export const ranks = { urgent: 100, inProgress: 80, imminent: 60, changed: 40, next: 20 }

export type Spotlight = {
  rank: number
  eyebrow: string
  title: string
  detail: string
  /** Without one, the card's button opens the item. */
  action?: Pick<DiaryAction, 'label' | 'run'>
}

/** All that Home, the Now card and the detail screen know of one kind of item. */
export type Presenter<Item> = {
  icon: (item: Item) => IconName
  /** The row's second line. */
  detail: (item: Item, view: Viewpoint) => string
  tag?: (item: Item, view: Viewpoint) => string | null
  /** The detail screen's lines, besides the time. */
  facts: (item: Item, view: Viewpoint) => Fact[]
  /** The path of a picture for the detail screen. */
  photo?: (item: Item) => string | null
  actions: (item: Item, view: Viewpoint) => DiaryAction[]
  /** Its claim on the Now card; `timedSpotlight` gives the usual one. */
  spotlight?: (item: Item, view: Viewpoint) => Spotlight | null
  /** Where a tap goes, if not to the detail screen. */
  open?: (item: Item) => void
  /** Offered after staff moved or cancelled it. */
  pickAnotherTime?: (item: Item, view: Viewpoint) => void
}
