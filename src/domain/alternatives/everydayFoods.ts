import { foodById, type Food } from '../foods/catalogue';

/**
 * The foods that the app suggests, the most usual of each aisle first. Most of the catalogue is left out: nobody
 * shops for whey, and a rare fruit may be free only because no source has measured it.
 */
export const EVERYDAY_FOOD_IDS = `
  potato carrot cucumber tomato lettuce spinach parsnip swede turnip celeriac radish rocket endive witloof chard
  kale bean-sprouts oyster-mushroom olive broccoli courgette sweet-pepper aubergine green-bean cabbage fennel
  sweet-potato cauliflower celery avocado onion garlic shallot leek mushroom asparagus beetroot brussels-sprouts pea

  orange mandarin kiwi pineapple papaya passion-fruit lemon lime rhubarb firm-banana strawberry grape melon
  grapefruit pomegranate apple pear mango watermelon cherry peach plum raisin date

  rice quinoa rice-noodles buckwheat millet polenta porridge-oats pasta couscous
  rice-cake corn-cake corn-tortilla spelt-sourdough bread rye-bread
  chicken beef pork lamb turkey salmon cod tuna prawn
  tofu tempeh tinned-lentil chickpea beans

  egg hard-cheese butter parmesan brie feta mozzarella almond-drink rice-drink coconut-milk cream cottage-cheese
  milk yoghurt custard soy-drink

  peanut walnut pecan macadamia pumpkin-seed peanut-butter almond hazelnut cashew pistachio
  oil vinegar mustard soy-sauce chive parsley basil ginger sugar maple-syrup honey dark-chocolate
`
  .trim()
  .split(/\s+/);

export const EVERYDAY_FOODS: readonly Food[] = EVERYDAY_FOOD_IDS.flatMap((id) => foodById(id) ?? []);
