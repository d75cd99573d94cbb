import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { FormDialog } from '@/components/common/FormDialog'
import { FormField } from '@/components/common/FormField'
import { Row } from '@/components/common/Row'
import { nameInput } from '@/domain/contracts/profile'
import { useOnlyChannel } from '@/hooks/codeChannels'
import { useSubmit } from '@/hooks/forms'
import { editProfile } from '@/hooks/profile'
import { useAccount } from '@/hooks/session'

import { ContactDialog } from './ContactDialog'

const contacts = [
  { channel: 'email', title: 'Email', icon: 'mail-outline', none: 'Add an email' },
  { channel: 'phone', title: 'Phone', icon: 'call-outline', none: 'Add a phone' }
] as const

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
  const { user } = useAccount()
  const { name } = user
  const onlyChannel = useOnlyChannel()
  const [editing, setEditing] = useState<'name' | 'email' | 'phone'>()
  const close = (): void => setEditing(undefined)
  return (
    <View>
      {name ? (
        <Row icon="person-outline" title="Name" detail={name} onPress={() => setEditing('name')} />
      ) : null}
      {contacts.map(({ channel, none, ...row }) => {
        // A new one must be confirmed by a code sent to it.
        const canChange = !onlyChannel || onlyChannel === channel
        if (!canChange && !user[channel]) return null
        return (
          <Row
            key={channel}
            {...row}
            detail={user[channel] ?? none}
            onPress={canChange ? () => setEditing(channel) : undefined}
          />
        )
      })}
      {editing === 'name' ? (
        <NameDialog name={name} onClose={close} />
      ) : (
        editing && <ContactDialog channel={editing} onClose={close} />
      )}
    </View>
  )
}
