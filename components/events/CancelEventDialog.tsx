import type { ReactElement } from 'react'

import { FormDialog } from '@/components/common/FormDialog'
import { FormField } from '@/components/common/FormField'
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
    <FormDialog
      title={`Cancel ${event.title}?`}
      message="Everyone who has booked is told why. This cannot be undone."
      closeLabel="Keep it"
      action="Cancel event"
      busyLabel="Cancelling…"
      look="danger"
      form={form}
      onClose={onClose}>
      <FormField form={form} name="reason" label="Reason" />
    </FormDialog>
  )
}
