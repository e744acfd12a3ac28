import type { FoodEntry } from '../food';
import { REASONS } from './reasons';

export const GRAINS: readonly FoodEntry[] = [
  {
    id: 'wheat',
    groups: ['fructans'],
    class: 'amount',
    weight: 60,
    names: {
      en: `wheat, wholewheat, durum, durum wheat, semolina, couscous, bulgur, bulghur, bulgar, freekeh,
        farro, emmer, einkorn, triticale, wheat germ, wheat malt, graham, atta, maida`,
      nl: `tarwe, durum, durumtarwe, couscous, bulgur, tarwekiem, tarwemout, tarwegries, tarwegriesmeel,
        patentbloem, eenkoorn`,
    },
    reason: {
      en: 'Contains fructans, which count mostly when wheat is a main ingredient.',
      nl: 'Bevat fructanen, die vooral meetellen als tarwe een hoofdingrediënt is.',
    },
    source: 'MON21',
  },
  {
    id: 'rye',
    groups: ['fructans'],
    class: 'amount',
    weight: 60,
    names: { en: 'rye, pumpernickel', nl: 'rogge, roggemout' },
    reason: REASONS.grain,
    source: 'MON21',
  },
  {
    id: 'barley',
    groups: ['fructans'],
    class: 'amount',
    weight: 60,
    names: {
      en: 'barley, barley malt flour, malted barley flour',
      nl: 'gerst, gerste, gort, parelgort, gerstemoutmeel, gerstemoutbloem',
    },
    reason: REASONS.grain,
    source: 'MON21',
  },
  {
    id: 'spelt',
    groups: ['fructans'],
    class: 'amount',
    weight: 50,
    names: { en: 'spelt, spelt wheat', nl: 'spelt, spelttarwe' },
    reason: {
      en: 'Contains fructans, about half as much as wheat.',
      nl: 'Bevat fructanen, ongeveer de helft van wat in tarwe zit.',
    },
    source: 'SPELT',
  },
  {
    id: 'kamut',
    groups: ['fructans'],
    class: 'amount',
    weight: 60,
    names: { en: 'kamut, khorasan, khorasan wheat', nl: 'kamut, khorasan, khorasantarwe' },
    reason: REASONS.grain,
    source: 'SOS-F',
  },
  {
    id: 'amaranth',
    groups: ['fructans'],
    class: 'amount',
    weight: 50,
    names: { en: 'amaranth', nl: 'amarant' },
    reason: REASONS.grain,
    source: 'SOS-F',
  },
  {
    id: 'oats',
    groups: ['GOS'],
    class: 'doubtful',
    weight: 30,
    names: {
      en: 'oats, oat, oatmeal, oat milk, oat drink, oat cream, oat yoghurt, oat yogurt',
      nl: 'haver, havermout, havermelk, haverdrink, haverroom, haveryoghurt',
    },
    reason: {
      en: 'A modest portion contains little GOS, a large one more.',
      nl: 'Een bescheiden portie bevat weinig GOS, een grote meer.',
    },
    source: 'OATS',
  },
  {
    id: 'sourdough',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 30,
    names: { en: 'sourdough', nl: 'zuurdesem, desem, zuurdeeg' },
    reason: {
      en: 'Slow rising lowers the fructans, but a label does not say how long it took.',
      nl: 'Lang rijzen verlaagt de fructanen, maar op een etiket staat niet hoe lang het duurde.',
    },
    source: 'ALBY-W',
  },
  {
    id: 'malted-barley',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 30,
    names: {
      en: 'malted barley, barley malt, malt flour',
      nl: 'gerstemout, gerstmout, gerstenmout, gemoute gerst, moutmeel, moutbloem',
    },
    reason: {
      en: 'Contains fructans; how much ends up in the product varies.',
      nl: 'Bevat fructanen; hoeveel er in het product terechtkomt, verschilt.',
    },
    source: 'MALT',
  },
  {
    id: 'malt-extract',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 10,
    names: {
      en: `malt extract, malt, malt syrup, barley malt extract, malted barley extract, barley malt syrup,
        malted barley syrup, barley extract, barley syrup`,
      nl: `moutextract, mout, moutstroop, gerstemoutextract, gerstmoutextract, gerstenmoutextract,
        gerstemoutstroop, gerstemoutsiroop`,
    },
    reason: {
      en: 'Contains some fructans, but is mostly used in traces.',
      nl: 'Bevat wat fructanen, maar wordt meestal in heel kleine hoeveelheden gebruikt.',
    },
    source: 'MALT',
  },
];
