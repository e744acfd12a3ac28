import { numericQuantity } from 'numeric-quantity';
import type { Amounts } from '../../domain/foodTests/foodTest';
import type { AmountUnit } from '../../domain/foodTests/measures';
import type { Voice } from '../voice';

/** Not a number for anything but a bare number, such as "2", "1,5" or "½". */
const bareNumber = (typed: string): number => numericQuantity(typed.replace(',', '.'));

export const lacksUnit = (amounts: Amounts): boolean =>
  Object.values(amounts).some((typed) => bareNumber(typed) > 0);

/** Gives every bare number this unit, and leaves the user's own words alone. */
export const withUnit = (amounts: Amounts, unit: AmountUnit, { t }: Voice): Amounts =>
  Object.fromEntries(
    Object.entries(amounts).map(([size, typed]) => {
      const count = Math.ceil(bareNumber(typed));
      return [size, count > 0 ? `${typed.trim()} ${t(`foodTests.units.${unit}`, { count })}` : typed];
    }),
  );
