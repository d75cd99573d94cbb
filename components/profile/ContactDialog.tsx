import { useState } from 'react'
import type { ReactElement } from 'react'

import { contactField } from '@/components/auth/contactField'
import { CodeField } from '@/components/common/CodeField'
import { FormDialog } from '@/components/common/FormDialog'
import { FormField, useBinding } from '@/components/common/FormField'
import type { CodeChannel } from '@/domain/contracts/auth'
import { contactInput } from '@/domain/contracts/household'
import { contactChangeInput } from '@/domain/contracts/profile'
import { useSubmit } from '@/hooks/forms'
import { changeContact, requestContactCode } from '@/hooks/profile'

type Props = { channel: CodeChannel; onClose: () => void }

/** Asks for a new email or phone, then for the code sent to it. Both steps share one dialog, since iOS cannot swap two at once. */
export function ContactDialog({ channel, onClose }: Props): ReactElement {
  const { noun, icon, inputMode } = contactField(channel)
  const [sentTo, setSentTo] = useState<string>()
  const asking = useSubmit({
    schema: contactInput,
    defaults: { target: '' },
    send: ({ target }) => requestContactCode(target).then(() => target),
    onDone: setSentTo
  })
  const confirming = useSubmit({
    schema: contactChangeInput.pick({ code: true }),
    defaults: { code: '' },
    send: ({ code }) => changeContact(sentTo ?? '', code),
    onDone: onClose
  })
  const code = useBinding({ form: confirming, name: 'code' })

  return sentTo ? (
    <FormDialog
      title="Enter your code"
      message={`We sent it to ${sentTo}.`}
      action="Confirm"
      form={confirming}
      onClose={onClose}>
      <CodeField {...code} onComplete={confirming.submit} />
    </FormDialog>
  ) : (
    <FormDialog
      title={`Your ${noun}`}
      message="We send a code to it. Once confirmed, you can sign in with it."
      action="Send code"
      form={asking}
      onClose={onClose}>
      <FormField
        form={asking}
        name="target"
        label={`New ${noun}`}
        icon={icon}
        inputMode={inputMode}
        autoComplete={inputMode}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={asking.submit}
      />
    </FormDialog>
  )
}
