import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Field } from '@/components/common/Field'
import { MAX_SCANNED_LENGTH } from '@/domain/contracts/gate'
import { scanCode } from '@/hooks/gate'
import { messageOf } from '@/lib/api/errors'
import { haptics } from '@/lib/device/haptics'

import { CodeCamera } from './CodeCamera'
import { ScanResult } from './ScanResult'
import type { Outcome } from './ScanResult'

/** After this the next person must not find the last one's answer. */
const UNATTENDED_RESET_MS = 10_000

export function Scanner({
  accessPointId,
  unattended
}: {
  accessPointId: string
  unattended?: boolean
}): ReactElement {
  const [typed, setTyped] = useState('')
  const [outcome, setOutcome] = useState<Outcome>()
  const [busy, setBusy] = useState(false)

  useEffect(() => {
    if (!unattended || !outcome) return
    const timer = setTimeout(() => setOutcome(undefined), UNATTENDED_RESET_MS)
    return () => clearTimeout(timer)
  }, [unattended, outcome])

  async function check(code: string): Promise<void> {
    if (busy) return
    setBusy(true)
    setOutcome(undefined)
    const answer = await scanCode({ code: code.slice(0, MAX_SCANNED_LENGTH), accessPointId }).catch(
      (error): Outcome => ({ admitted: false, failure: messageOf(error) })
    )
    if (answer.admitted) haptics.succeed()
    else haptics.fail()
    // At the desk a mistyped code stays, to be mended; at a gate the next person would see it.
    if (unattended || answer.admitted || (answer.reason && answer.reason !== 'unknown'))
      setTyped('')
    setOutcome(answer)
    setBusy(false)
  }
  const checkTyped = (): void => void (typed.trim() && check(typed))

  return (
    <>
      <CodeCamera facing={unattended ? 'front' : 'back'} paused={busy} onCode={check} />
      {outcome && <ScanResult outcome={outcome} />}
      <Field
        label="Code or card number"
        icon="keypad-outline"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={checkTyped}
        submitBehavior="submit"
        returnKeyType="go"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_SCANNED_LENGTH}
      />
      <Button
        label="Check code"
        busyLabel="Checking…"
        busy={busy}
        disabled={!busy && !typed.trim()}
        onPress={checkTyped}
      />
    </>
  )
}
