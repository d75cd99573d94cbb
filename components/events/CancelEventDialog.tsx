import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Dialog } from '@/components/common/Dialog'
import { FormField } from '@/components/common/FormField'
import { Problem } from '@/components/common/Labelled'
import { cancelEventInput } from '@/domain/contracts/eventBookings'
import type { ListedEvent } from '@/domain/contracts/eventBookings'
import { cancelEvent } from '@/hooks/events'
import { useSubmit } from '@/hooks/forms'

export function CancelEventDialog({
  event,
  onClose
}: {
  event: ListedEvent
  onClose: () => void
}): ReactElement {
  const form = useSubmit({
    schema: cancelEventInput,
    defaults: { reason: '' },
    send: (values) => cancelEvent(event.id, values),
    onDone: onClose
  })
  return (
    <Dialog
      title={`Cancel ${event.title}?`}
      message="Everyone who has booked is told why. This cannot be undone."
      closeLabel="Keep it"
      onClose={onClose}>
      <View className="gap-3">
        <FormField form={form} name="reason" label="Reason" />
        <Problem message={form.problem} />
        <Button
          look="danger"
          label="Cancel event"
          busyLabel="Cancelling…"
          busy={form.busy}
          onPress={form.submit}
        />
      </View>
    </Dialog>
  )
}
