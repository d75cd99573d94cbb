import { Fragment } from 'react'
import type { ReactNode } from 'react'

// Unlike the common Text, this one inherits its parent's size and colour.
import { Linking, Text } from 'react-native'

import type { MarkedToken, Token } from 'marked'

import { isSafeLink } from '@/domain/rules/markdown'
import { reportFailure } from '@/lib/command'

const MAX_DEPTH = 5

const emphasis = { strong: 'font-bold', em: 'italic', del: 'line-through' }

function span(token: MarkedToken, depth: number): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return <Text className={emphasis[token.type]}>{inline(token.tokens, depth + 1)}</Text>
    case 'link':
      if (!isSafeLink(token.href)) return token.raw
      return (
        <Text
          role="link"
          className="text-link underline"
          onPress={() => Linking.openURL(token.href).catch(reportFailure)}>
          {inline(token.tokens, depth + 1)}
        </Text>
      )
    case 'codespan':
      return <Text className="bg-card">{token.text}</Text>
    case 'image':
      return `[Image${token.text && `: ${token.text}`}]`
    case 'text':
    case 'escape':
      return token.text
    case 'br':
      return '\n'
    case 'checkbox':
      return null
    default:
      return token.raw
  }
}

export const inline = (tokens: Token[], depth = 0): ReactNode =>
  tokens.map((token, index) => (
    <Fragment key={index}>
      {depth > MAX_DEPTH ? token.raw : span(token as MarkedToken, depth)}
    </Fragment>
  ))
