import type { ReactElement, ReactNode } from 'react'

import { Switch, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors } from '@/constants/theme'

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
  children
}: Props): ReactElement {
  const { press } = usePress(() => onPress?.())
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
          <Text variant="strong" tone={danger ? 'danger' : 'slate'} className="shrink">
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
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="muted" />}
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
        {trailing}
      </View>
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
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={track}
          hitSlop={12}
          {...thumb}
        />
      }
    />
  )
}
