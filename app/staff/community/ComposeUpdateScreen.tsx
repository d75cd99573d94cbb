import type { ReactElement } from 'react'

import { FormChips, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { updateInput, updateTopics } from '@/domain/contracts/community'
import { sentenceCase } from '@/domain/rules/wording'
import { publishUpdate } from '@/hooks/community'
import { useSubmit } from '@/hooks/forms'
import { replaceWith } from '@/lib/navigation'

const topics = updateTopics.map((value) => ({ value, label: sentenceCase(value) }))

export function ComposeUpdateScreen(): ReactElement {
  const form = useSubmit({
    schema: updateInput,
    defaults: { topic: 'notice', title: '', body: '' },
    send: publishUpdate,
    onDone: ({ id }) => replaceWith('CommunityUpdate', { id })
  })
  return (
    <FormScreen form={form} action="Publish and notify" busyLabel="Publishing…">
      <FormChips form={form} name="topic" label="Kind" options={topics} />
      <FormField form={form} name="title" label="Title" />
      <FormField
        form={form}
        name="body"
        label="Announcement"
        hint="Markdown works: # Heading, **bold**, - list, [words](https://…)."
        multiline
        style={{ minHeight: 220 }}
      />
    </FormScreen>
  )
}
