import type { DiaryKind } from '@/domain/contracts/home'
import type { Instant } from '@/domain/rules/time'

/** What a notice needs to know of a diary item. */
export type Subject = { kind: DiaryKind; id: string; userId: string; title: string; start: Instant }

export const linkTo = ({ kind, id }: Pick<Subject, 'kind' | 'id'>): string => `/diary/${kind}/${id}`
