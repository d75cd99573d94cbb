import { memo } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { Icon, IconTile } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Swipeable } from '@/components/common/Swipeable'
import { Tag } from '@/components/common/Tag'
import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'
import type { DiaryItem } from '@/domain/contracts/home'
import { useAfterFirstDraw } from '@/hooks/firstDraw'
import { useCramped } from '@/hooks/layout'
import { textScale } from '@/lib/device/textScale'
import { choose } from '@/lib/dialog'
import type { Viewpoint } from '@/utils/when'

import { describe, openItem } from './describe'
import type { Description } from './describe'
import type { DiaryAction } from './presenter'

const MARGIN_WIDTH = 70
const TILE_WITH_GAPS = 56

async function showMenu(title: string, { when, actions }: Description): Promise<void> {
  const choices = actions.map((action) => ({ ...action, value: action }))
  await (await choose({ title, message: when, choices }))?.run()
}

/** Hidden from screen readers and the keyboard, which have the menu. */
function SwipeActions({
  actions,
  close
}: {
  actions: DiaryAction[]
  close: () => void
}): ReactElement | null {
  if (!useAfterFirstDraw()) return null
  const act = (action: DiaryAction): void => {
    close()
    action.run()
  }
  return (
    <View aria-hidden className="flex-row gap-1.5 py-1.5 pl-2">
      {actions.map((action) => (
        <Touch
          key={action.label}
          tabIndex={-1}
          onPress={() => act(action)}
          className={`min-w-16 items-center justify-center gap-0.5 rounded-xl px-2 ${action.danger ? 'bg-danger' : 'bg-slate'}`}>
          <Icon name={action.icon} size={18} color="white" />
          <Text variant="tag" tone="white">
            {action.swipe}
          </Text>
        </Touch>
      ))}
    </View>
  )
}

function Summary({
  title,
  about: { detail, formerTime, tag, dimmed }
}: {
  title: string
  about: Description
}): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1.5">
        <Text
          variant="strong"
          tone={dimmed ? 'muted' : 'slate'}
          numberOfLines={3}
          className="shrink">
          {title}
        </Text>
        {tag && (
          <View>
            <Tag {...tag} />
          </View>
        )}
      </View>
      {detail ? (
        <Text variant="detail" numberOfLines={3}>
          {formerTime && (
            <>
              <Text variant="detail" className="line-through">
                {formerTime}
              </Text>
              {' · '}
            </>
          )}
          {detail}
        </Text>
      ) : null}
    </>
  )
}

/** One item of any kind, with its menu, its swipe actions and the chips that it asks for. */
export const DiaryRow = memo(function DiaryRow({
  item,
  view
}: {
  item: DiaryItem
  view: Viewpoint
}): ReactElement {
  const cramped = useCramped()
  const about = describe(item, view)
  const { actions, margin, dimmed } = about
  const inline = actions.filter((action) => action.inline)
  const swiped = actions.filter((action) => action.swipe)
  const marginWidth = MARGIN_WIDTH * textScale()
  const timeTone = dimmed ? 'muted' : 'slate'

  const row = (
    <View className="flex-row items-center">
      <Touch
        aria-label={about.sentence}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.run()
        }
        onPress={() => openItem(item)}
        className={`flex-1 flex-row gap-2 pt-3 ${inline.length > 0 ? '' : 'pb-3'}`}>
        {!cramped && (
          <View style={{ width: marginWidth }} className="pt-0.5">
            <Text variant="action" tone={timeTone}>
              {margin[0]}
            </Text>
            {margin[1] && <Text variant="detail">{margin[1]}</Text>}
          </View>
        )}
        <View className={`pt-0.5 ${dimmed ? 'opacity-50' : ''}`}>
          <IconTile name={about.icon} />
        </View>
        <View className="flex-1 justify-center">
          {cramped && (
            <Text variant="action" tone={timeTone}>
              {margin.join(' – ')}
            </Text>
          )}
          <Summary title={item.title} about={about} />
        </View>
      </Touch>
      {actions.length > 0 && (
        <View className="-ml-3">
          <IconButton
            quiet
            flush
            icon="ellipsis-horizontal"
            label={`Actions for ${item.title}, ${about.when}`}
            onPress={() => showMenu(item.title, about)}
          />
        </View>
      )}
    </View>
  )

  return (
    <View className="border-b border-hairline">
      {swiped.length === 0 ? (
        row
      ) : (
        <Swipeable
          itemId={item.id}
          renderActions={(close) => <SwipeActions actions={swiped} close={close} />}>
          {row}
        </Swipeable>
      )}
      {inline.length > 0 && (
        <View
          className="flex-row flex-wrap gap-x-2 pb-1.5"
          style={{ marginLeft: cramped ? 0 : marginWidth + TILE_WITH_GAPS }}>
          {inline.map((action) => (
            <Chip
              key={item.id + action.label}
              label={action.label}
              spokenLabel={`${action.label}: ${item.title}`}
              filled={action.inline === 'primary'}
              onPress={action.run}
            />
          ))}
        </View>
      )}
    </View>
  )
})
