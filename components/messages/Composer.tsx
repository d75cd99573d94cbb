import type { ReactElement } from 'react'

import { TextInput, View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { colors } from '@/constants/theme'
import { MAX_MESSAGE_LENGTH } from '@/domain/rules/messages'
import { queueMessage, useDraft } from '@/hooks/messages'
import { reportFailure } from '@/lib/command'

import { growsWithText } from './growing'

export function Composer({ peerId }: { peerId: string }): ReactElement {
  const [draft, setDraft] = useDraft(peerId)
  function send(): void {
    setDraft('')
    queueMessage(peerId, draft.trim()).catch((error) => {
      setDraft(draft)
      reportFailure(error)
    })
  }
  return (
    <View className="flex-row items-end gap-2">
      <TextInput
        aria-label="Message"
        placeholder="Message"
        placeholderTextColor={colors.muted}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={2}
        value={draft}
        onChangeText={setDraft}
        className="max-h-32 min-h-11 min-w-0 flex-1 rounded-2xl border border-outline px-3 py-2.5 text-base text-slate"
        {...growsWithText}
      />
      <IconButton icon="send" label="Send" filled disabled={draft.trim() === ''} onPress={send} />
    </View>
  )
}
