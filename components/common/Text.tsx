import type { ReactElement } from 'react'

import { Text as NativeText } from 'react-native'
import type { TextProps } from 'react-native'

const variants = {
  title: 'text-2xl font-bold',
  section: 'text-xl font-bold',
  lead: 'text-lg font-bold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-bold',
  action: 'text-sm font-semibold',
  detail: 'text-sm',
  tag: 'text-xs font-semibold',
  caption: 'text-xs'
}

const tones = {
  slate: 'text-slate',
  muted: 'text-muted',
  link: 'text-link',
  danger: 'text-danger',
  amber: 'text-amber',
  white: 'text-white',
  haze: 'text-haze'
}
type Tone = keyof typeof tones

type Props = TextProps & { variant?: keyof typeof variants; tone?: Tone }

const headingLevels: Partial<Record<keyof typeof variants, number>> = { title: 1, section: 2 }

/** Details and captions are grey unless a tone says otherwise. */
export function Text({ variant = 'body', tone, className = '', ...props }: Props): ReactElement {
  const level = headingLevels[variant]
  const color = tones[tone ?? (variant === 'detail' || variant === 'caption' ? 'muted' : 'slate')]
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      className={`${variants[variant]} ${color} ${className}`}
      {...props}
    />
  )
}
