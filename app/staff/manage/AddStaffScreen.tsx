import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormField } from '@/components/common/FormField'
import { Screen } from '@/components/common/Screen'
import { FormSwitch } from '@/components/manage/FormInputs'
import { staffInput } from '@/domain/contracts/manage'
import { useSubmit } from '@/hooks/forms'
import { addStaff } from '@/hooks/manage'
import { goBack } from '@/lib/navigation'

export function AddStaffScreen(): ReactElement {
  const form = useSubmit({
    schema: staffInput,
    defaults: { name: '', contact: '', canManage: false },
    send: addStaff,
    onDone: goBack
  })
  return (
    <Screen
      problem={form.problem}
      footer={<Button label="Save" busyLabel="Saving…" busy={form.busy} onPress={form.submit} />}>
      <FormField
        form={form}
        name="name"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="contact"
        label="Email or phone"
        icon="mail-outline"
        hint="They sign in to this app with it."
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormSwitch
        form={form}
        name="canManage"
        label="Manager"
        detail="Can change the catalog, staff and households."
      />
    </Screen>
  )
}
