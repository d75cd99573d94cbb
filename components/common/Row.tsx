import type { ReactElement, ReactNode } from 'react'

import { Pressable, Switch, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors } from '@/constants/theme'
import { useCramped } from '@/hooks/layout'

import { Icon, IconTile } from './Icon'
import { Tag } from './Tag'
import { Text } from './Text'
import { Touch, usePress } from './Touch'
import type { PressHandler } from './Touch'

type Props = {
  title: string
  detail?: string
  icon?: IconName
  /** Shows the title's first letter in place of an icon. */
  initial?: boolean
  tag?: string | { label: string; warning: boolean } | null
  /** Shows the title in red, for a choice that cancels or deletes. */
  danger?: boolean
  onPress?: PressHandler
  /** Controls or a value at the end, outside the row's own target. */
  trailing?: ReactNode
  /** A chip at the end, which moves below where there is no room. */
  action?: ReactNode
  /** Shown below, such as chips. */
  children?: ReactNode
}

export function Row({
  title,
  detail,
  icon,
  initial,
  tag,
  danger,
  onPress,
  trailing,
  action,
  children
}: Props): ReactElement {
  const { press } = usePress(() => onPress?.())
  const isCramped = useCramped()
  const end = trailing || (!isCramped && action)
  const layout = 'flex-1 flex-row items-center gap-3 py-3'
  const content = (
    <>
      {icon && <IconTile name={icon} />}
      {initial && (
        <View
          aria-hidden
          className="h-10 w-10 items-center justify-center rounded-full bg-hairline">
          <Text variant="strong" maxFontSizeMultiplier={1}>
            {[...title][0]?.toUpperCase()}
          </Text>
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" tone={danger ? 'danger' : 'slate'} className="min-w-0 shrink">
            {title}
          </Text>
          {tag ? (
            <View>
              <Tag {...(typeof tag === 'string' ? { label: tag } : tag)} />
            </View>
          ) : null}
        </View>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {onPress && !end && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  )
  return (
    <View className="border-b border-hairline">
      <View className="flex-row items-center gap-2">
        {onPress ? (
          <Touch onPress={press} className={layout}>
            {content}
          </Touch>
        ) : (
          <View className={layout}>{content}</View>
        )}
        {end}
      </View>
      {isCramped && action ? <View className="-mt-2 items-end pb-1.5">{action}</View> : null}
      {children}
    </View>
  )
}

const track = { true: colors.slate, false: colors.outline }
// react-native-web has a colour of its own for the thumb when on.
const thumb = { thumbColor: colors.white, activeThumbColor: colors.white }

export function SwitchRow({
  value,
  onChange,
  ...row
}: Pick<Props, 'title' | 'detail' | 'icon'> & {
  value: boolean
  onChange: (value: boolean) => void
}): ReactElement {
  return (
    <Row
      {...row}
      trailing={
        <View className="min-h-11 min-w-14 items-end justify-center">
          {/* A browser's switch is 20 points high and ignores hitSlop. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onChange(!value)}
            className="absolute inset-0"
          />
          <Switch
            aria-label={row.title}
            value={value}
            onValueChange={onChange}
            trackColor={track}
            {...thumb}
          />
        </View>
      }
    />
  )
}
