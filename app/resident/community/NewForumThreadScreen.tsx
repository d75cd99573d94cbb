import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormField } from '@/components/common/FormField'
import { Screen } from '@/components/common/Screen'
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
    <Screen
      problem={form.problem}
      footer={<Button label="Post" busyLabel="Posting…" busy={form.busy} onPress={form.submit} />}>
      <FormField form={form} name="title" label="Title" />
      <FormField
        form={form}
        name="body"
        label="Your post"
        hint="Everyone who lives or works here sees it, with your name."
        multiline
      />
    </Screen>
  )
}
