export { Unbuilt as OrderFoodScreen } from '@/components/unbuilt'
export { Unbuilt as DiningScreen } from '@/components/unbuilt'
