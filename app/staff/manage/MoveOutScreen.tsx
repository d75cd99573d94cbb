import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { AffectedRows } from '@/components/manage/AffectedRows'
import { moveOut, useMoveOutPreview } from '@/hooks/manage'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'
import { goBack } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

async function askToMoveOut(id: string, unitNumber: string): Promise<void> {
  if (
    !(await confirm({
      title: `Move this household out of ${unitNumber}?`,
      message: 'This cannot be undone.',
      label: 'Move out now',
      danger: true
    }))
  )
    return
  await command(
    () => moveOut(id).then(goBack),
    () => ({ title: `The household has left ${unitNumber}` })
  )
}

export function MoveOutScreen({
  route: {
    params: { id }
  }
}: ScreenProps<'MoveOut'>): ReactElement {
  const read = useMoveOutPreview(id)
  const preview = read.data
  return (
    <Screen
      onRefresh={read.refetch}
      footer={
        preview && (
          <Button
            label="Move out"
            look="danger"
            onPress={() => askToMoveOut(id, preview.unitNumber)}
          />
        )
      }>
      <Loaded read={read}>
        {({ unitNumber, people, cancelled, remaining }) => (
          <>
            <View>
              <Text variant="section">Leaving {unitNumber}</Text>
              <Text>{people.map(({ name }) => name).join(', ')}</Text>
            </View>
            <Notice message="They are signed out at once, and their passes and keycards stop working. Their charges stay in the export." />
            {remaining.length > 0 && (
              <View>
                <Text variant="section">Still to settle</Text>
                <Text variant="detail">
                  Parcels wait at the desk until you release them. What is under way carries on.
                </Text>
                <AffectedRows items={remaining} />
              </View>
            )}
            <View>
              <Text variant="section">Will be cancelled</Text>
              {cancelled.length === 0 ? (
                <Text variant="detail">They have nothing booked.</Text>
              ) : (
                <AffectedRows items={cancelled} />
              )}
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  )
}
