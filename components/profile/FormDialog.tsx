import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Dialog } from '@/components/common/Dialog'
import { Problem } from '@/components/common/Labelled'

type Props = {
  title: string
  message?: string
  action: string
  form: { submit: () => void; busy: boolean; problem: string | undefined }
  onClose: () => void
  children: ReactNode
}

/** A form of one field, which needs no screen of its own. */
export function FormDialog({ action, form, children, ...dialog }: Props): ReactElement {
  return (
    <Dialog {...dialog} closeLabel="Cancel">
      <View className="gap-3">
        {children}
        <Problem message={form.problem} />
        <Button label={action} busy={form.busy} onPress={form.submit} />
      </View>
    </Dialog>
  )
}
