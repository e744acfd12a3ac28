import { foodById } from '../foods/catalogue';
import { familyOf } from '../foods/families';

export type AmountUnit = 'gram' | 'ml' | 'spoon' | 'slice' | 'piece' | 'clove';

/** What a food is measured in at home. Wheat is tested as bread. */
export function unitsFor(foodId: string): AmountUnit[] {
  const food = foodById(foodId);
  const units: AmountUnit[] = ['gram'];
  if (food?.kind === 'dairy' || food?.aisle === 'drinks') units.push('ml');
  if (food?.measures.cup) units.push('spoon');
  if (food?.measures.slice || familyOf(foodId) === 'wheat') units.push('slice');
  if (food?.measures.piece) units.push(foodId === 'garlic' ? 'clove' : 'piece');
  return units;
}
