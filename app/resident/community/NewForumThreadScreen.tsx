import type { ReactElement } from 'react'

import { FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { threadInput } from '@/domain/contracts/community'
import { startThread } from '@/hooks/community'
import { useSubmit } from '@/hooks/forms'
import { goBack } from '@/lib/navigation'

export function NewForumThreadScreen(): ReactElement {
  const form = useSubmit({
    schema: threadInput,
    defaults: { title: '', body: '' },
    send: startThread,
    onDone: goBack
  })
  return (
    <FormScreen form={form} action="Post" busyLabel="Posting…">
      <FormField form={form} name="title" label="Title" />
      <FormField
        form={form}
        name="body"
        label="Your post"
        hint="Everyone who lives or works here sees it, with your name."
        multiline
      />
    </FormScreen>
  )
}
