import type { Recommendation } from '@/domain/contracts/home'
import type { Viewpoint } from '@/utils/when'

/** What a recommendation's card does, for one type of thing. */
export type Offer = {
  /** Begins the button's label: "Book Sat 4:00 PM". */
  verb: string
  /** The one tap. */
  accept: (recommendation: Recommendation) => unknown
  /** Shows the thing itself, for choosing otherwise. */
  open: (recommendation: Recommendation, view: Viewpoint) => void
}
