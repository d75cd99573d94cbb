import { useMemo } from 'react'
import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import type { MarkedToken, Token, Tokens } from 'marked'

import { Text } from '@/components/common/Text'
import { parseMarkdown } from '@/domain/rules/markdown'

import { inline } from './markdownInline'

/** Quotes and lists nested deeper than this would leave no room for their words. */
const MAX_DEPTH = 5

const list = ({ items, ordered, start }: Tokens.List, depth: number): ReactNode =>
  items.map((item, index) => (
    <View key={index} className="flex-row gap-2">
      <Text>
        {item.task ? (item.checked ? '☑' : '☐') : ordered ? `${Number(start) + index}.` : '•'}
      </Text>
      <View className="flex-1 gap-1">{blocks(item.tokens, depth + 1)}</View>
    </View>
  ))

const table = ({ header, rows }: Tokens.Table): ReactNode =>
  [header, ...rows].map((cells, row) => (
    <View key={row} className="flex-row gap-2 border-b border-hairline pb-1">
      {cells.map((cell, column) => (
        <Text
          key={column}
          variant={cell.header ? 'label' : 'detail'}
          tone="slate"
          className="flex-1">
          {inline(cell.tokens)}
        </Text>
      ))}
    </View>
  ))

function block(token: MarkedToken, depth: number): ReactNode {
  switch (token.type) {
    case 'heading':
      return (
        <Text variant="lead" role="heading" aria-level={2}>
          {inline(token.tokens)}
        </Text>
      )
    case 'paragraph':
    case 'text':
      return <Text selectable>{token.tokens ? inline(token.tokens) : token.text}</Text>
    case 'list':
      return list(token, depth)
    case 'table':
      return table(token)
    case 'blockquote':
      return (
        <View className="gap-2 border-l-2 border-outline pl-3">
          {blocks(token.tokens, depth + 1)}
        </View>
      )
    case 'code':
      return (
        <Text selectable className="rounded-xl bg-card p-3">
          {token.text}
        </Text>
      )
    case 'hr':
      return <View className="border-b border-hairline" />
    case 'space':
    case 'def':
    case 'checkbox':
      return null
    default:
      return <Text selectable>{token.raw.trim()}</Text>
  }
}

function blocks(tokens: Token[], depth: number): ReactNode {
  if (depth > MAX_DEPTH) return <Text>{tokens.map(({ raw }) => raw).join('')}</Text>
  return tokens.map((token, index) => {
    const content = block(token as MarkedToken, depth)
    return (
      content && (
        <View key={index} className="gap-1">
          {content}
        </View>
      )
    )
  })
}

/** Draws only native text: HTML shows as it was typed, and nothing is fetched. */
export function Markdown({ source }: { source: string }): ReactElement {
  const content = useMemo(() => blocks(parseMarkdown(source), 0), [source])
  return <View className="gap-3">{content}</View>
}
