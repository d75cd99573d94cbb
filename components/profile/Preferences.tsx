import type { ReactElement } from 'react'

import { ChipGroup } from '@/components/common/ChipGroup'
import { SwitchRow } from '@/components/common/Row'
import type { User } from '@/domain/contracts/auth'
import { notificationTopics } from '@/domain/contracts/vocabulary'
import { dietNames } from '@/domain/rules/diet'
import { sentenceCase } from '@/domain/rules/wording'
import { useProfileSetting } from '@/hooks/profile'

import { Section } from './Section'

type Topic = User['mutedTopics'][number]

const diets = dietNames.map((value) => ({
  value,
  label: sentenceCase(value.replace(/^no-/, 'no '))
}))

const topicTitles: Record<Topic, string> = {
  bookings: 'Booking updates',
  reminders: 'Booking reminders',
  parcels: 'Parcels',
  visitors: 'Visitors at the gate',
  valet: 'Valet',
  orders: 'Food orders',
  invites: 'Event invites',
  messages: 'Messages',
  community: 'Community'
}

function topicsFor({ role, livesHere }: User): readonly Topic[] {
  if (livesHere) return notificationTopics
  return role === 'staff' ? ['valet', 'messages', 'community'] : ['messages', 'community']
}

export function DietSection(): ReactElement {
  const [followed, setFollowed] = useProfileSetting('dietaryTags')
  return (
    <Section
      title="Diet and allergies"
      detail="Menus warn you of dishes that clash, and Home never suggests them.">
      <ChipGroup
        label="Diet and allergies"
        hideLabel
        multiple
        options={diets}
        value={followed}
        onChange={setFollowed}
      />
    </Section>
  )
}

export function NotificationSection({ user }: { user: User }): ReactElement {
  const [muted, setMuted] = useProfileSetting('mutedTopics')
  return (
    <Section title="Notifications">
      {topicsFor(user).map((topic) => (
        <SwitchRow
          key={topic}
          title={topicTitles[topic]}
          value={!muted.includes(topic)}
          onChange={(isOn) =>
            setMuted(isOn ? muted.filter((each) => each !== topic) : [...muted, topic])
          }
        />
      ))}
    </Section>
  )
}

export function DirectorySwitch(): ReactElement {
  const [isListed, setListed] = useProfileSetting('inDirectory')
  return (
    <SwitchRow
      icon="book-outline"
      title="List me in the directory"
      detail="Neighbours see your name and unit, and can message and invite you."
      value={isListed}
      onChange={setListed}
    />
  )
}
