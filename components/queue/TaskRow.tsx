import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { IconTile } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Tag } from '@/components/common/Tag'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import type { QueueKind, Task } from '@/domain/contracts/queue'
import { isOverdue } from '@/domain/rules/queue'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { choose } from '@/lib/dialog'
import { momentLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { actionsOf, assign, stepsOf, whoseTask } from './taskActions'

const icons: Record<QueueKind, IconName> = {
  request: 'sparkles-outline',
  reservation: 'easel-outline',
  parcel: 'cube-outline',
  valet: 'car-outline',
  order: 'restaurant-outline',
  concierge: 'chatbubble-outline'
}

type Props = { task: Task; view: Viewpoint; onCancel: (task: Task) => void }

export function TaskRow({ task, view, onCancel }: Props): ReactElement {
  const { id, title, assigneeName } = task
  const when = momentLabel(task.due, view)
  const name = `${title}, unit ${task.unitNumber}, ${when}`
  const [step] = stepsOf(task)

  async function showMenu(): Promise<void> {
    const choices = actionsOf(task, onCancel).map(({ run, ...words }) => ({ ...words, value: run }))
    const run = await choose({ title, message: joinParts(when, whoseTask(task)), choices })
    await run?.()
  }
  return (
    <View
      role="group"
      aria-label={name}
      className="flex-row gap-3 border-b border-hairline pb-1.5 pt-3">
      <IconTile name={icons[task.kind]} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="strong" className="min-w-0 shrink grow">
            {title}
          </Text>
          <View>
            <Tag label={sentenceCase(task.status)} />
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="action">{when}</Text>
          {isOverdue(task, view.now) && <Tag warning label="Overdue" />}
        </View>
        <Text variant="detail">{whoseTask(task)}</Text>
        {task.detail ? (
          <Text variant="detail" tone="slate">
            {task.detail}
          </Text>
        ) : null}
        <View key={id} className="-mr-2 flex-row">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            {step && (
              <Chip
                filled
                label={step.label}
                spokenLabel={`${step.label}: ${name}`}
                onPress={step.run}
              />
            )}
            <Chip
              label={assigneeName ?? 'Assign'}
              spokenLabel={`${assigneeName ? `Assigned to ${assigneeName}` : 'Assign'}: ${name}`}
              onPress={() => assign(task)}
            />
          </View>
          <IconButton
            quiet
            icon="ellipsis-horizontal"
            label={`Actions for ${name}`}
            onPress={showMenu}
          />
        </View>
      </View>
    </View>
  )
}
