import type { ReactElement } from 'react'

import { FormDate, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { conciergeInput } from '@/domain/contracts/concierge'
import { DESK } from '@/domain/rules/messages'
import { addDays } from '@/domain/rules/time'
import { useViewpoint } from '@/hooks/clock'
import { askConcierge } from '@/hooks/concierge'
import { retireCancelled } from '@/hooks/diaryCommands'
import { useSubmit } from '@/hooks/forms'
import { replaceWith } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'
import { toast } from '@/lib/toast'
import { isAway } from '@/utils/when'

export function AskConciergeScreen({ route }: ScreenProps<'AskConcierge'>): ReactElement {
  const view = useViewpoint()
  const { title = '', replaces } = route.params ?? {}
  const form = useSubmit({
    schema: conciergeInput,
    defaults: {
      title,
      date: addDays(view.today, 1),
      time: '19:00',
      notes: ''
    },
    send: askConcierge,
    onDone: () => {
      toast({ title: 'The concierge has been asked', detail: 'You can follow it on Home.' })
      replaceWith('Conversation', { peerId: DESK })
      if (replaces) void retireCancelled({ kind: 'concierge', id: replaces })
    }
  })
  return (
    <FormScreen form={form} action="Ask the concierge" busyLabel="Sending…">
      <FormField
        form={form}
        name="title"
        label="What to book"
        icon="ticket-outline"
        placeholder="A table, tickets, a taxi…"
      />
      <FormDate form={form} name="date" label="Day" min={view.today} />
      <FormDate
        form={form}
        name="time"
        mode="time"
        label={isAway(view) ? 'Time, in the building' : 'Time'}
      />
      <FormField
        form={form}
        name="notes"
        label="Details (optional)"
        placeholder="How many people, a budget…"
        multiline
      />
    </FormScreen>
  )
}
