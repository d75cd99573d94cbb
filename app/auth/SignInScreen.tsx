import { useState } from 'react'
import type { ReactElement } from 'react'

import { contactField } from '@/components/auth/contactField'
import { Welcome } from '@/components/auth/Welcome'
import { Button } from '@/components/common/Button'
import { CodeField } from '@/components/common/CodeField'
import { Field } from '@/components/common/Field'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { sentenceCase } from '@/domain/rules/wording'
import { useOnlyChannel } from '@/hooks/codeChannels'
import { requestCode, signIn } from '@/hooks/session'
import { messageOf } from '@/lib/api/errors'
import { toast } from '@/lib/toast'

// It is in the first load, so it leaves validation to the server and needs no form library.
export function SignInScreen(): ReactElement {
  const { noun, ...keypad } = contactField(useOnlyChannel())
  const [target, setTarget] = useState('')
  const [isSent, setSent] = useState(false)
  const [code, setCode] = useState('')
  const [busy, setBusy] = useState(false)
  const [error, setError] = useState<string>()

  async function attempt(work: () => Promise<void>): Promise<void> {
    if (busy) return
    setBusy(true)
    setError(undefined)
    await work().catch((failure) => setError(messageOf(failure)))
    setBusy(false)
  }
  const send = (): Promise<void> =>
    attempt(async () => {
      await requestCode(target)
      if (isSent) toast({ title: 'A new code is on its way' })
      setCode('')
      setSent(true)
    })
  const verify = (typed: string): Promise<void> => attempt(() => signIn(target, typed))
  const goBack = (): void => {
    setError(undefined)
    setSent(false)
  }

  if (!isSent) {
    return (
      <Screen footer={<Button label="Send code" busyLabel="Sending…" busy={busy} onPress={send} />}>
        <Welcome
          title="Welcome home"
          detail="Your building’s bookings, parcels and doors, in one place."
        />
        <Field
          label={sentenceCase(noun)}
          {...keypad}
          hint="We send you a 6-digit code. There is no password."
          value={target}
          onChangeText={setTarget}
          onSubmitEditing={send}
          error={error}
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
      </Screen>
    )
  }
  return (
    <Screen
      footer={
        <Button label="Sign in" busyLabel="Signing in…" busy={busy} onPress={() => verify(code)} />
      }>
      <Welcome title="Enter your code" detail={`We sent it to ${target.trim()}.`} />
      <CodeField value={code} onChange={setCode} onComplete={verify} error={error} />
      <Text variant="detail">It is good for 10 minutes.</Text>
      <Button look="secondary" label="Send a new code" onPress={send} />
      <Button look="link" label={`Use another ${noun}`} onPress={goBack} />
    </Screen>
  )
}
