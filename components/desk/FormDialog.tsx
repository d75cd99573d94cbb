import type { ComponentProps, ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Dialog } from '@/components/common/Dialog'
import { Problem } from '@/components/common/Labelled'

type Props = ComponentProps<typeof Dialog> & {
  form: { submit: () => void; busy: boolean; problem: string | undefined }
  action: string
  look?: 'primary' | 'danger'
}

/** A short form in a dialog, with its failure and its action below the fields. */
export function FormDialog({ form, action, look, children, ...dialog }: Props): ReactElement {
  return (
    <Dialog closeLabel="Not now" {...dialog}>
      <View className="gap-3">
        {children}
        <Problem message={form.problem} />
        <Button label={action} look={look} busy={form.busy} onPress={form.submit} />
      </View>
    </Dialog>
  )
}
