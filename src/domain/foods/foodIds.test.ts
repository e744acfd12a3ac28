import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foodById } from './catalogue';

// Diaries and exports hold these. Add each release's new ids; renaming one takes a migration.
const RELEASED_IDS = `
  agave almond amaranth apple apricot artichoke asparagus avocado banana barley beans beetroot
  beetroot-colouring blackberry brussels-sprouts buttermilk butternut-squash carob cashew cauliflower
  celery celery-seasoning cherry chickpea coconut condensed-milk cranberry cream custard date
  dried-cranberry dried-fig dried-vegetables erythritol fibre fig flavouring fresh-cheese fructose
  fructose-syrup fruit-colouring fruit-juice galacto-oligosaccharides garlic garlic-oil
  glucose-fructose-syrup goji grape hazelnut herbal-tea honey hydrolysed-soy ice-cream inulin isomalt
  jerusalem-artichoke kamut lactitol lactose leek lentil lupin lychee malt-extract malted-barley maltitol
  mango mannitol milk milk-chocolate milk-powder milk-protein molasses mushroom nectarine oats
  oligofructose onion pea pea-protein peach pear persimmon pistachio plum polydextrose polyglycitol
  polyols pomegranate prune quark raisin rye sauerkraut savoury-preparation savoy-cabbage shallot snow-pea
  sorbitol sourdough soy soy-drink soy-flour soybean spelt spices split-pea spring-onion stock strawberry
  sugar-snap sweet-potato sweet-potato-colouring sweetcorn table-sauce tomato-paste watermelon wheat whey
  whey-protein xylitol yoghurt
`
  .trim()
  .split(/\s+/);

test('every food id that a release may have stored still names a food', () => {
  assert.deepEqual(
    RELEASED_IDS.filter((id) => !foodById(id)),
    [],
  );
});
