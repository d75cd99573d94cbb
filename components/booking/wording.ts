import type { Service } from '@/domain/contracts/requests'
import type { Amenity } from '@/domain/contracts/reservations'
import { formatMoney } from '@/domain/rules/money'
import { dateIn } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import {
  countOf,
  formatHours,
  formatShortDate,
  joinParts,
  sentenceCase
} from '@/domain/rules/wording'
import type { Viewpoint } from '@/utils/when'

/** "30 min", "1 h", "1 h 30 min" */
export const formatLength = (minutes: number): string =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ')

export const shortDateOf = (instant: Instant, view: Viewpoint): string =>
  formatShortDate(dateIn(instant, view.timeZone))

export const serviceTerms = ({ price, durationMin }: Service, view: Viewpoint): string =>
  joinParts(price > 0 ? formatMoney(price, view) : 'Free', formatLength(durationMin))

export const amenityTerms = ({ type, capacity, ...hours }: Amenity, view: Viewpoint): string =>
  joinParts(
    sentenceCase(formatHours(hours, view)),
    type === 'cinema' ? countOf(capacity, 'seat') : capacity > 1 && `Up to ${capacity} people`
  )
