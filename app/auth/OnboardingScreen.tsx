import type { ReactElement } from 'react'

import { Welcome } from '@/components/auth/Welcome'
import { FormChips, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { Notice } from '@/components/common/Notice'
import { Invitations } from '@/components/household/Invitations'
import { PendingAccountActions } from '@/components/household/PendingAccountActions'
import { onboardingInput } from '@/domain/contracts/auth'
import { useSubmit } from '@/hooks/forms'
import { askToJoin, useAccount } from '@/hooks/session'

const roles = [
  { value: 'resident', label: 'Resident (owner)' },
  { value: 'tenant', label: 'Tenant' }
]

export function OnboardingScreen(): ReactElement {
  const { user, building } = useAccount()
  const form = useSubmit({
    schema: onboardingInput,
    defaults: { name: user.name, unitNumber: '' },
    send: askToJoin
  })
  return (
    <FormScreen form={form} action="Ask to join" busyLabel="Sending…">
      <Welcome
        title="Tell us who you are"
        detail={`The front desk at ${building.name} will link you to your unit.`}
      />
      <Invitations />
      {user.name ? (
        <Notice message="Your account is not linked to a unit. Check the number and ask again." />
      ) : null}
      <FormField
        form={form}
        name="name"
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="unitNumber"
        label="Unit number"
        icon="home-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChips form={form} name="role" label="You are a" options={roles} />
      <PendingAccountActions />
    </FormScreen>
  )
}
