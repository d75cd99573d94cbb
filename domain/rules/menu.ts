import { clashingIngredients } from './diet'
import type { Diet, Ingredient } from './diet'

type Dish = { name: string; contains: Ingredient[] }

export const suitsDiets = (dish: Dish, followed: Diet[]): boolean =>
  clashingIngredients(dish.contains, followed).length === 0

const inWords = (words: string[]): string => words.join(', ').replace(/, (?=[^,]*$)/, ' and ')

/** Names each ingredient that clashes and the diets that exclude them, or null if the dish suits. */
export function dietWarning(dish: Dish, followed: Diet[]): string | null {
  const broken = followed.filter((diet) => !suitsDiets(dish, [diet]))
  if (broken.length === 0) return null
  return `${dish.name} contains ${inWords(clashingIngredients(dish.contains, broken))}, which your ${inWords(broken)} diet excludes.`
}

/** What a menu prints beside a dish. Vegan says vegetarian already. */
export function dietMarks(dish: Dish): Diet[] {
  const suited = (diets: Diet[]): Diet[] => diets.filter((diet) => suitsDiets(dish, [diet]))
  return [...suited(['vegan', 'vegetarian']).slice(0, 1), ...suited(['gluten-free'])]
}
