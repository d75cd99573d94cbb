import type { ReactElement } from 'react'

import { DeadEnd } from '@/components/common/DeadEnd'
import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { DiaryDetail } from '@/components/diary/DiaryDetail'
import { useViewpoint } from '@/hooks/clock'
import { useDiaryItem } from '@/hooks/home'
import { hasCode } from '@/lib/api/errors'
import type { ScreenProps } from '@/lib/navigation'

export function DiaryItemScreen({ route: { params } }: ScreenProps<'DiaryItem'>): ReactElement {
  const read = useDiaryItem(params.kind, params.id)
  const view = useViewpoint()
  return (
    <Screen onRefresh={read.refetch}>
      {hasCode(read.error, 'not_found') ? (
        <DeadEnd
          kind="missing"
          title="No longer in your diary"
          detail="It was removed, or it belongs to another account."
        />
      ) : (
        <Loaded read={read}>{(item) => <DiaryDetail item={item} view={view} />}</Loaded>
      )}
    </Screen>
  )
}
