import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Dialog } from '@/components/common/Dialog'
import { Field } from '@/components/common/Field'
import { cancellation } from '@/domain/contracts/manage'
import type { AffectedItem, Cancellation } from '@/domain/contracts/manage'
import { countOf } from '@/domain/rules/wording'

import { AffectedRows } from './AffectedRows'

export type CancellationQuestion = {
  items: AffectedItem[]
  answer: (agreed: Cancellation | undefined) => void
}

export function CancellationDialog({ items, answer }: CancellationQuestion): ReactElement {
  const [reason, setReason] = useState('')
  const [error, setError] = useState<string>()
  function agree(): void {
    const parsed = cancellation.safeParse({ count: items.length, reason })
    if (parsed.success) answer(parsed.data)
    else setError(parsed.error.issues[0]?.message)
  }
  return (
    <Dialog
      title={`This cancels ${countOf(items.length, 'booking')}`}
      message="Each resident is told, with your reason."
      closeLabel="Keep editing"
      onClose={() => answer(undefined)}>
      <View className="gap-3">
        <Field label="Reason" value={reason} onChangeText={setReason} error={error} />
        <Button label="Cancel them and save" look="danger" onPress={agree} />
        <AffectedRows items={items} />
      </View>
    </Dialog>
  )
}
