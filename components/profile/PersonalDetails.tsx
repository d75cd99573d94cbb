import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { FormField } from '@/components/common/FormField'
import { Row } from '@/components/common/Row'
import { nameInput } from '@/domain/contracts/profile'
import { useSubmit } from '@/hooks/forms'
import { editProfile } from '@/hooks/profile'
import { useAccount } from '@/hooks/session'

import { ContactDialog } from './ContactDialog'
import { FormDialog } from './FormDialog'

function NameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const form = useSubmit({
    schema: nameInput,
    defaults: { name },
    send: editProfile,
    onDone: onClose
  })
  return (
    <FormDialog title="Your name" action="Save" form={form} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label="Full name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  )
}

export function PersonalDetails(): ReactElement {
  const { name, email, phone } = useAccount().user
  const [editing, setEditing] = useState<'name' | 'email' | 'phone'>()
  const close = (): void => setEditing(undefined)
  return (
    <View>
      {name ? (
        <Row icon="person-outline" title="Name" detail={name} onPress={() => setEditing('name')} />
      ) : null}
      <Row
        icon="mail-outline"
        title="Email"
        detail={email ?? 'Add an email'}
        onPress={() => setEditing('email')}
      />
      <Row
        icon="call-outline"
        title="Phone"
        detail={phone ?? 'Add a phone'}
        onPress={() => setEditing('phone')}
      />
      {editing === 'name' ? (
        <NameDialog name={name} onClose={close} />
      ) : (
        editing && <ContactDialog channel={editing} onClose={close} />
      )}
    </View>
  )
}
