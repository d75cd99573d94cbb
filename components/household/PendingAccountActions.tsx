import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { DeleteAccountButton } from '@/components/profile/DeleteAccountButton'
import { PersonalDetails } from '@/components/profile/PersonalDetails'
import { signOut } from '@/hooks/session'

/** What an account with no unit can do, besides asking the desk for one. */
export function PendingAccountActions(): ReactElement {
  const [isEditing, setEditing] = useState(false)
  return (
    <>
      {isEditing && (
        <>
          <PersonalDetails />
          <DeleteAccountButton />
        </>
      )}
      <View>
        {!isEditing && (
          <Button look="link" label="Edit or delete account" onPress={() => setEditing(true)} />
        )}
        <Button look="link" label="Sign out" onPress={signOut} />
      </View>
    </>
  )
}
