import { useRef, useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { CameraView } from 'expo-camera'
import { Image } from 'expo-image'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { Dialog } from '@/components/common/Dialog'
import { Labelled, Problem } from '@/components/common/Labelled'
import { PermissionDenied } from '@/components/common/PermissionDenied'
import { usePermission } from '@/hooks/permissions'
import { takePhoto } from '@/lib/device/photo'

const thumbnail = { width: 96, height: 72, borderRadius: 12 }

function CameraDialog({
  onTaken,
  onClose
}: {
  onTaken: (photo: string) => void
  onClose: () => void
}): ReactElement {
  const camera = useRef<CameraView>(null)
  const [isReady, setReady] = useState(false)
  const [problem, setProblem] = useState<string>()
  async function take(): Promise<void> {
    try {
      if (camera.current) onTaken(await takePhoto(camera.current))
    } catch {
      setProblem('No photo was taken. Try again.')
    }
  }
  return (
    <Dialog title="Photo of the parcel" closeLabel="No photo" onClose={onClose}>
      <View className="gap-3">
        <View className="aspect-square overflow-hidden rounded-2xl bg-slate">
          <CameraView
            ref={camera}
            style={{ flex: 1 }}
            onCameraReady={() => setReady(true)}
            onMountError={() =>
              setProblem('The camera did not start. You can log the parcel without a photo.')
            }
          />
        </View>
        <Problem message={problem} />
        <Button label="Take photo" icon="camera-outline" disabled={!isReady} onPress={take} />
      </View>
    </Dialog>
  )
}

type Props = { value: string; onChange: (photo: string) => void; error?: string }

/** The value is a JPEG in base64, or empty. */
export function PhotoField({ value, onChange, error }: Props): ReactElement {
  const { state, ask } = usePermission('camera')
  const [isOpen, setOpen] = useState(false)
  const open = async (): Promise<void> =>
    setOpen(state === 'granted' || (await ask()) === 'granted')
  function keep(photo: string): void {
    setOpen(false)
    onChange(photo)
  }
  if (state === 'denied' && !value)
    return (
      <PermissionDenied explanation="The camera is off, so parcels are logged without a photo." />
    )
  return (
    <Labelled error={error}>
      {value ? (
        <View className="flex-row flex-wrap items-center gap-2">
          <Image
            source={{ uri: `data:image/jpeg;base64,${value}` }}
            cachePolicy="none"
            accessibilityLabel="The parcel"
            style={thumbnail}
          />
          <Chip label="Retake" onPress={open} />
          <Chip label="Remove" spokenLabel="Remove the photo" onPress={() => onChange('')} />
        </View>
      ) : (
        <Button look="secondary" icon="camera-outline" label="Add a photo" onPress={open} />
      )}
      {isOpen && <CameraDialog onTaken={keep} onClose={() => setOpen(false)} />}
    </Labelled>
  )
}
