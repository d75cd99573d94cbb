import type { ReactElement, ReactNode } from 'react'

import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'

import { openQuestion } from '@/lib/dialog'
import { useStore } from '@/lib/store'

import { Button } from './Button'
import { Row } from './Row'
import { Text } from './Text'

type Props = {
  title: string
  message?: string
  onClose: () => void
  closeLabel?: string
  children: ReactNode
}

/** Open while it is mounted. For a plain question, call `choose` or `confirm` instead. */
export function Dialog({
  title,
  message,
  onClose,
  closeLabel = 'Close',
  children
}: Props): ReactElement {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-center px-5 py-14">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-slate/50"
          />
          <View className="max-h-full w-full max-w-[400px] rounded-2xl bg-white">
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-5 pb-1 pt-5">
              <View className="gap-1">
                <Text variant="section">{title}</Text>
                {message ? <Text tone="muted">{message}</Text> : null}
              </View>
              <View>
                {children}
                <Button label={closeLabel} look="link" onPress={onClose} />
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

/** Draws the question that `choose` or `confirm` asked. */
export function QuestionDialog(): ReactElement | null {
  const question = useStore(openQuestion)
  if (!question) return null
  const { choices, answer, ...words } = question
  return (
    <Dialog {...words} onClose={() => answer(undefined)}>
      {choices.map(({ label, value, detail, icon, tone, danger }, index) =>
        tone ? (
          <Button
            key={index}
            label={label}
            icon={icon}
            look={tone}
            onPress={() => answer(value)}
            className="mt-3"
          />
        ) : (
          <Row
            key={index}
            title={label}
            detail={detail}
            icon={icon}
            danger={danger}
            onPress={() => answer(value)}
          />
        )
      )}
    </Dialog>
  )
}
