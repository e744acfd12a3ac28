import { wordSet } from '../../words/term';

// The words of nutrition tables, in any language. They are compared as printed.

/** Rows that no recipe has, unlike salt and sugar. */
export const TABLE_ROW_NAMES =
  wordSet(`energy, calories, fat, saturates, saturated, carbohydrate, carbohydrates,
  sugars, fibre, fiber, dietaryfibre, dietaryfiber, protein, cholesterol, sodium, energie, vet, vetten, verzadigd, verzadigde, koolhydraten,
  suikers, vezels, voedingsvezel, voedingsvezels, eiwit, eiwitten, brennwert, fett, kohlenhydrate, eiweiss,
  ballaststoffe, lipides, grasses, glucides, sucres, proteines, energia, energetico, grassi, carboidrati, proteine,
  grasas, carbono, proteinas, lipidos, energi, fedt, kolhydrat, kulhydrat, tluszcz, weglowodany`);

/** The last rows. A list names these too, but seldom with a figure. */
export const VITAMINS_AND_MINERALS =
  wordSet(`vitamin, vitamine, vit, thiamin, thiamine, riboflavin, riboflavine, niacin, niacine, folicacid, folate,
  foliumzuur, biotin, biotine, pantothenic, pantotheenzuur, calcium, iron, ijzer, magnesium, potassium, kalium,
  natrium, phosphorus, fosfor, zinc, zink, copper, koper, manganese, mangaan, selenium, seleen, iodine, jodium,
  chloride, omega`);

/** The words of rows that any recipe may have. */
export const EVERYDAY_ROWS = wordSet('salt, sugar, starch, acid, fatty, zout, suiker, zetmeel, vetzuren');

export const TABLE_UNITS = wordSet('g, gr, gram, mg, mcg, μg, ml, kj, kcal');

/** These show a table even when its figures are lost. */
export const TABLE_SIGNS =
  wordSet(`nutrition, nutritionfacts, nutritionalinformation, nutritionalvalues, typicalvalues,
  voedingswaarde, voedingswaarden, voedingswaardes, kj, kcal, calories, saturates, carbohydrate, koolhydraten`);
