import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { DeleteAccountButton } from '@/components/profile/DeleteAccountButton'
import { PermissionSwitch } from '@/components/profile/PermissionSwitch'
import { PersonalDetails } from '@/components/profile/PersonalDetails'
import { DietSection, DirectorySwitch, NotificationSection } from '@/components/profile/Preferences'
import { Section } from '@/components/profile/Section'
import { headsHousehold } from '@/domain/rules/household'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { signOut, useAccount } from '@/hooks/session'
import { go } from '@/lib/navigation'

export function ProfileScreen(): ReactElement {
  const { user, building } = useAccount()
  const { name, role, unitNumber, householdId, livesHere, permissions } = user
  const livesElsewhere = householdId !== null && !livesHere
  const standing = permissions.includes('manage') ? 'Manager' : sentenceCase(role)
  return (
    <Screen>
      <View>
        <Text variant="title">{name}</Text>
        <Text tone="muted">
          {joinParts(
            standing,
            unitNumber && `Unit ${unitNumber}`,
            building.name,
            livesElsewhere && 'Lives elsewhere'
          )}
        </Text>
        {householdId && (
          <Row
            icon="home-outline"
            title="Household"
            detail="Family, kids, pets, vehicles and staff"
            onPress={() => go('Household')}
          />
        )}
        {livesHere && headsHousehold(role) && (
          <Row
            icon="receipt-outline"
            title="Charges"
            detail="What was charged to your unit"
            onPress={() => go('Charges')}
          />
        )}
      </View>
      <Section title="Personal details">
        <PersonalDetails />
      </Section>
      {livesHere && <DietSection />}
      <NotificationSection user={user} />
      {!livesElsewhere && (
        <Section title="Privacy and permissions">
          {livesHere && (
            <>
              <DirectorySwitch />
              <Row icon="ban-outline" title="Blocked people" onPress={() => go('Blocked')} />
              <PermissionSwitch name="location" />
            </>
          )}
          <PermissionSwitch name="camera" />
        </Section>
      )}
      <Button look="secondary" label="Sign out" onPress={signOut} />
      <DeleteAccountButton />
    </Screen>
  )
}
