import type { ReactElement } from 'react'

import { staffReason } from '@/components/booking/staffReason'
import { FormDialog } from '@/components/common/FormDialog'
import { FormField } from '@/components/common/FormField'
import type { Task } from '@/domain/contracts/queue'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useSubmit } from '@/hooks/forms'
import { setTaskStatus } from '@/hooks/queue'
import { toast } from '@/lib/toast'
import { momentLabel } from '@/utils/when'

import { whoseTask } from './taskActions'

export function CancelTaskDialog({
  task,
  onClose
}: {
  task: Task
  onClose: () => void
}): ReactElement {
  const view = useViewpoint()
  const form = useSubmit({
    schema: staffReason,
    defaults: { reason: '' },
    send: ({ reason }) => setTaskStatus(task, 'cancelled', reason),
    onDone() {
      toast({ title: `${task.title} cancelled`, detail: whoseTask(task) })
      onClose()
    }
  })
  return (
    <FormDialog
      form={form}
      title={`Cancel ${task.title}`}
      message={joinParts(momentLabel(task.due, view), whoseTask(task))}
      action="Cancel and tell them"
      look="danger"
      closeLabel="Keep it"
      onClose={onClose}>
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint="The resident is told, and sees this."
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  )
}
