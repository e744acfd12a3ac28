import { foodById, type Food } from '../foods/catalogue';

export const TINNED = /\b(?:cans?|canned|tins?|tinned|jars?|blik[a-z]*|pot|uitgelekte?)\b/;

/** The forms with a low portion of their own, and the words that tell them wherever they stand in a line. */
const FORMS: Partial<Record<string, { id: string; said: RegExp }>> = {
  lentil: { id: 'tinned-lentil', said: TINNED },
  banana: {
    id: 'firm-banana',
    said: /^(?!.*\b(?:ripe|rijpe?)\b).*\b(?:firm|un(?:der)?ripe|green|onrijpe?|stevige?|groene?)\b/,
  },
  coconut: { id: 'dried-coconut', said: /shred|flake|desiccated|dried|chips|rasp|schaafsel|snippers/ },
};

/** The form of a food that a folded text names: "lentils (1 tin)" are tinned lentils. */
export function formSaid(food: Food, text: string): Food {
  const form = FORMS[food.id];
  return (form?.said.test(text) && foodById(form.id)) || food;
}
