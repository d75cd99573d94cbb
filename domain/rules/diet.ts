export const ingredients = [
  'meat',
  'pork',
  'fish',
  'shellfish',
  'dairy',
  'egg',
  'honey',
  'gluten',
  'nuts',
  'peanuts',
  'soy',
  'sesame',
  'alcohol'
] as const
export type Ingredient = (typeof ingredients)[number]

/** What each diet excludes. Allergies are diets too. */
export const diets = {
  vegan: ['meat', 'pork', 'fish', 'shellfish', 'dairy', 'egg', 'honey'],
  vegetarian: ['meat', 'pork', 'fish', 'shellfish'],
  pescatarian: ['meat', 'pork'],
  'no-pork': ['pork'],
  'no-alcohol': ['alcohol'],
  'gluten-free': ['gluten'],
  'dairy-free': ['dairy'],
  'egg-free': ['egg'],
  'nut-free': ['nuts', 'peanuts'],
  'shellfish-free': ['shellfish'],
  'soy-free': ['soy'],
  'sesame-free': ['sesame']
} satisfies Record<string, Ingredient[]>
export type Diet = keyof typeof diets
export const dietNames = Object.keys(diets) as [Diet, ...Diet[]]

export const clashingIngredients = (contains: Ingredient[], followed: Diet[]): Ingredient[] =>
  contains.filter((each) =>
    followed.some((diet) => diets[diet].some((excluded) => excluded === each))
  )
