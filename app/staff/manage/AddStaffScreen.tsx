import type { ReactElement } from 'react'

import { contactField } from '@/components/auth/contactField'
import { FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { FormSwitch } from '@/components/manage/FormInputs'
import { staffInput } from '@/domain/contracts/manage'
import { sentenceCase } from '@/domain/rules/wording'
import { useOnlyChannel } from '@/hooks/codeChannels'
import { useSubmit } from '@/hooks/forms'
import { addStaff } from '@/hooks/manage'
import { goBack } from '@/lib/navigation'

export function AddStaffScreen(): ReactElement {
  const { noun, ...keypad } = contactField(useOnlyChannel())
  const form = useSubmit({
    schema: staffInput,
    defaults: { name: '', contact: '', canManage: false },
    send: addStaff,
    onDone: goBack
  })
  return (
    <FormScreen form={form}>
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
        label={sentenceCase(noun)}
        {...keypad}
        hint="They sign in to this app with it."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormSwitch
        form={form}
        name="canManage"
        label="Manager"
        detail="Can change the catalog, staff and households."
      />
    </FormScreen>
  )
}
