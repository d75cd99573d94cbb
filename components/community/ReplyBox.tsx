import type { ReactElement } from 'react'

import { View } from 'react-native'

import { FormField } from '@/components/common/FormField'
import { IconButton } from '@/components/common/IconButton'
import { Problem } from '@/components/common/Labelled'
import { replyInput } from '@/domain/contracts/community'
import { sendReply } from '@/hooks/community'
import { useSubmit } from '@/hooks/forms'

const height = { minHeight: 54, maxHeight: 120, paddingVertical: 8 }

export function ReplyBox({ threadId }: { threadId: string }): ReactElement {
  const form = useSubmit({
    schema: replyInput,
    defaults: { body: '' },
    send: (values) => sendReply(threadId, values),
    onDone: (): void => form.reset({ body: '' })
  })
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <FormField form={form} name="body" label="Reply" multiline style={height} />
        </View>
        <View className="pt-6">
          <IconButton
            filled
            icon="send"
            label="Send reply"
            disabled={!form.formState.isDirty}
            onPress={form.submit}
          />
        </View>
      </View>
      <Problem message={form.formState.errors.body ? undefined : form.problem} />
    </>
  )
}
