import type { ReactElement } from 'react'

import { ApiError } from '@/lib/api/errors'
import { goBack, navigation } from '@/lib/navigation'

import { Button } from './Button'
import { EmptyState } from './EmptyState'

const looks = {
  forbidden: { icon: 'lock-closed-outline', title: 'Not open to you' },
  missing: { icon: 'search-outline', title: 'Not found' }
} as const

type Props = { kind: keyof typeof looks; title?: string; detail: string }

/** The dead end that a read's error is, if asking again cannot help. */
export function deadEndOf(error: Error | null): Props | undefined {
  if (!(error instanceof ApiError)) return undefined
  if (error.code === 'forbidden') return { kind: 'forbidden', detail: error.message }
  if (error.code === 'not_found') return { kind: 'missing', detail: error.message }
  if (error.code === 'invalid_input' && error.field === 'id')
    return { kind: 'missing', detail: 'There is nothing at this address.' }
  return undefined
}

export function DeadEnd({ kind, ...words }: Props): ReactElement {
  return (
    <EmptyState {...looks[kind]} {...words}>
      {navigation.isReady() && navigation.canGoBack() && (
        <Button label="Go back" look="secondary" onPress={goBack} />
      )}
    </EmptyState>
  )
}
