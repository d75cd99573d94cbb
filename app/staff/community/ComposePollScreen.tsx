import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useWatch } from 'react-hook-form'

import { Chip } from '@/components/common/Chip'
import { FormChips, FormField, useBinding } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { MomentField, momentIn, toMoment } from '@/components/common/MomentField'
import { pollInput } from '@/domain/contracts/community'
import { MAX_OPTIONS, MIN_OPTIONS } from '@/domain/rules/polls'
import { addDays, instantAt } from '@/domain/rules/time'
import { useViewpoint } from '@/hooks/clock'
import { openPoll } from '@/hooks/community'
import { useSubmit } from '@/hooks/forms'
import { replaceWith } from '@/lib/navigation'

const voters = [
  { value: true, label: 'Owners and tenants' },
  { value: false, label: 'Owners only' }
]

export function ComposePollScreen(): ReactElement {
  const { today, timeZone } = useViewpoint()
  const form = useSubmit({
    schema: pollInput.extend({ closesAt: momentIn(timeZone) }),
    defaults: {
      question: '',
      options: ['', ''],
      tenantsMayVote: true,
      closesAt: toMoment(instantAt(addDays(today, 7), 20 * 60, timeZone), timeZone)
    },
    send: openPoll,
    onDone: ({ id }) => replaceWith('Poll', { id })
  })
  const closing = useBinding({ form, name: 'closesAt' })
  const options = useWatch({ control: form.control, name: 'options' })
  return (
    <FormScreen form={form} action="Open poll and notify" busyLabel="Opening…">
      <FormField form={form} name="question" label="Question" multiline />
      {options.map((_, index) => (
        <FormField
          key={index}
          form={form}
          name={`options.${index}`}
          label={`Option ${index + 1}`}
        />
      ))}
      <View className="flex-row flex-wrap gap-x-2">
        {options.length < MAX_OPTIONS && (
          <Chip label="Add an option" onPress={() => form.setValue('options', [...options, ''])} />
        )}
        {options.length > MIN_OPTIONS && (
          <Chip
            label="Remove the last"
            onPress={() => form.setValue('options', options.slice(0, -1))}
          />
        )}
      </View>
      <FormChips form={form} name="tenantsMayVote" label="Who may vote" options={voters} />
      <MomentField label="Closing" min={today} {...closing} />
    </FormScreen>
  )
}
