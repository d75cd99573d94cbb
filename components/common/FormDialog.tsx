import type { ComponentProps, ReactElement } from 'react'

import { View } from 'react-native'

import type { Submission } from '@/hooks/forms'

import { Button } from './Button'
import { Dialog } from './Dialog'
import { Problem } from './Labelled'

type Props = ComponentProps<typeof Dialog> &
  Pick<ComponentProps<typeof Button>, 'look' | 'busyLabel'> & { form: Submission; action: string }

/** A short form in a dialog, with its failure and its action below the fields. */
export function FormDialog({
  form,
  action,
  busyLabel,
  look,
  children,
  ...dialog
}: Props): ReactElement {
  return (
    <Dialog closeLabel="Not now" {...dialog}>
      <View className="gap-3">
        {children}
        <Problem message={form.problem} />
        <Button
          label={action}
          busyLabel={busyLabel}
          look={look}
          busy={form.busy}
          onPress={form.submit}
        />
      </View>
    </Dialog>
  )
}
