import type { ComponentProps, ReactElement, ReactNode } from 'react'

import type { Submission } from '@/hooks/forms'

import { Button } from './Button'
import { Screen } from './Screen'

type Props = Pick<ComponentProps<typeof Button>, 'icon' | 'busyLabel'> & {
  form: Submission
  action?: string
  children: ReactNode
}

/** A screen of fields, with its failure and its action pinned below them. */
export function FormScreen({
  form,
  action = 'Save',
  busyLabel = 'Saving…',
  icon,
  children
}: Props): ReactElement {
  return (
    <Screen
      problem={form.problem}
      footer={
        <Button
          label={action}
          busyLabel={busyLabel}
          icon={icon}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      {children}
    </Screen>
  )
}
