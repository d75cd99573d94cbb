import { Lexer } from 'marked'
import type { MarkedToken } from 'marked'

export const isSafeLink = (href: string): boolean => /^(https?:\/\/|mailto:|tel:)\S+$/i.test(href)

/** A single line break is kept, as people typing on a phone expect. */
export function parseMarkdown(source: string): MarkedToken[] {
  try {
    return Lexer.lex(source, { gfm: true, breaks: true }) as MarkedToken[]
  } catch {
    // The lexer recurses, and a line of a few thousand ">" overflows its stack.
    return [{ type: 'text', raw: source, text: source }]
  }
}
