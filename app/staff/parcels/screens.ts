export { Unbuilt as DeskParcelsScreen } from '@/components/unbuilt'
