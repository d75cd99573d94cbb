import type { ReactElement } from 'react'

import { EventForm } from '@/components/events/EventForm'

export const NewEventScreen = (): ReactElement => <EventForm />
