import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { ChipGroup } from '@/components/common/ChipGroup'
import { Notice } from '@/components/common/Notice'
import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { Gone } from '@/components/community/Gone'
import { PollResults } from '@/components/community/PollResults'
import { WithdrawButton } from '@/components/community/WithdrawButton'
import { pollTerms } from '@/components/community/wording'
import { useViewpoint } from '@/hooks/clock'
import { castVote, usePoll, withdrawPoll } from '@/hooks/community'
import { hasCode } from '@/lib/api/errors'
import type { ScreenProps } from '@/lib/navigation'

export function PollScreen({ route }: ScreenProps<'Poll'>): ReactElement {
  const { id } = route.params
  const read = usePoll(id)
  const view = useViewpoint()
  // A notification can put another poll on this screen, and a choice must not carry over to it.
  const [choices, setChoices] = useState<Record<string, number>>({})
  const choice = choices[id]
  if (hasCode(read.error, 'not_found'))
    return (
      <Screen>
        <Gone noun="poll" />
      </Screen>
    )
  return (
    <Screen
      onRefresh={read.refetch}
      footer={
        read.data?.ballot === 'open' && (
          <Button
            label="Vote"
            busyLabel="Voting…"
            disabled={choice === undefined}
            onPress={() => choice !== undefined && castVote(id, choice)}
          />
        )
      }>
      <Loaded read={read}>
        {(poll) => (
          <>
            <View className="gap-1">
              <Text variant="title">{poll.question}</Text>
              <Text variant="detail">{pollTerms(poll, view)}</Text>
            </View>
            {poll.ballot === 'voted' && (
              <Notice icon="checkmark-circle-outline" message="Your unit has voted" />
            )}
            {poll.ballot === 'owners_only' && (
              <Notice message="Only owners can vote in this poll. You can see the results once it closes." />
            )}
            {poll.counts ? (
              <PollResults options={poll.options} counts={poll.counts} />
            ) : (
              <ChipGroup
                label="Options"
                options={poll.options.map((label, value) => ({
                  label,
                  value,
                  disabled: poll.ballot !== 'open'
                }))}
                value={choice}
                onChange={(index) => setChoices({ [id]: index })}
              />
            )}
            {poll.ballot === 'open' && (
              <Text variant="detail">
                Each unit has one vote, and it cannot be changed. Nobody is shown who chose what.
              </Text>
            )}
            {poll.ballot === 'observer' && (
              <WithdrawButton noun="poll" withdraw={() => withdrawPoll(id)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
