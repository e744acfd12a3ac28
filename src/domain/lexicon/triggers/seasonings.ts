import type { FoodEntry } from '../food';
import { REASONS } from './reasons';

export const SEASONINGS: readonly FoodEntry[] = [
  {
    id: 'stock',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 30,
    names: { en: 'stock, broth, bouillon, gravy', nl: 'bouillon, fond, bouillonblokje' },
    reason: { en: 'Often made with onion or garlic.', nl: 'Vaak gemaakt met ui of knoflook.' },
    source: 'MON21',
  },
  {
    id: 'dried-vegetables',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 30,
    names: {
      en: 'dried vegetables, dehydrated vegetables, vegetable powder',
      nl: 'gedroogde groenten, groentepoeder, groentenpoeder, soepgroenten',
    },
    reason: {
      en: 'A mix that often includes onion or leek.',
      nl: 'Een mengsel waar vaak ui of prei in zit.',
    },
    source: 'MON21',
  },
  {
    id: 'savoury-preparation',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 40,
    names: { en: 'savoury sauce or mix', nl: 'hartige saus of mix' },
    reason: {
      en: 'Usually made with onion or garlic, and the label does not list its ingredients.',
      nl: 'Meestal gemaakt met ui of knoflook, en de ingrediënten ervan staan niet op het etiket.',
    },
    source: 'general',
  },
  {
    id: 'table-sauce',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 10,
    names: {
      en: 'ketchup or Worcestershire sauce, ketchup, catsup, Worcestershire, Worcester sauce',
      nl: 'ketchup of worcestersaus, ketchup, worcestersaus, worcestershiresaus',
    },
    reason: {
      en: 'Often contains onion or garlic, though little in one spoonful.',
      nl: 'Bevat vaak ui of knoflook, al is dat weinig in één lepel.',
    },
    source: 'SPOON2',
  },
  {
    id: 'spices',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 5,
    names: {
      en: 'spices or herbs, spices, spice, herbs, herb, seasoning, curry powder, masala',
      nl: `specerijen of kruiden, specerijen, specerij, kruiden, kruidenmix, tuinkruiden, kerrie,
        currypoeder, aromaten`,
    },
    reason: {
      en: 'An unnamed mix can include a little onion or garlic.',
      nl: 'In een mengsel dat niet is uitgeschreven, kan een beetje ui of knoflook zitten.',
    },
    source: 'SOS-1',
  },
  {
    id: 'flavouring',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 5,
    names: { en: 'flavouring, flavoring, flavour, flavor', nl: 'aroma, smaakstof, smaakstoffen' },
    reason: {
      en: 'In savoury food, a flavouring can come from onion or garlic.',
      nl: 'In hartig eten kan een aroma van ui of knoflook komen.',
    },
    source: 'FSIS',
  },
  {
    id: 'celery-seasoning',
    groups: ['mannitol'],
    class: 'doubtful',
    weight: 10,
    names: {
      en: `celery seasoning, celery salt, celery powder, celery extract, celery leaf, celery leaves,
        celery juice`,
      nl: 'selderij, selder, selderie, bladselderij',
    },
    reason: {
      en: 'As a seasoning it contains little mannitol; the stalks contain more.',
      nl: 'Als smaakmaker bevat het weinig mannitol; de stengels bevatten meer.',
    },
    source: 'general',
  },
  {
    id: 'herbal-tea',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 30,
    names: {
      en: 'chamomile or fennel tea, chamomile, camomile, fennel tea',
      nl: 'kamille- of venkelthee, kamille, venkelthee',
    },
    reason: { en: 'A strong cup can contain fructans.', nl: 'Een kop sterke thee kan fructanen bevatten.' },
    source: 'LOWF',
  },
  {
    id: 'garlic-oil',
    groups: ['fructans'],
    class: 'doubtful',
    weight: 40,
    names: {
      en: 'garlic or onion oil, garlic oil, onion oil',
      nl: 'knoflook- of uienolie, knoflookolie, uienolie, uiolie',
    },
    reason: {
      en: 'The oil contains no fructans, but with a comma missing this can be garlic or onion itself.',
      nl: 'De olie bevat geen fructanen, maar als er een komma mist, kan dit knoflook of ui zelf zijn.',
    },
    source: 'OIL',
  },
  {
    id: 'beetroot-colouring',
    groups: ['fructans', 'GOS'],
    class: 'doubtful',
    weight: 10,
    names: { en: 'beetroot colouring', nl: 'kleurstof uit rode biet' },
    reason: REASONS.colouring,
    source: 'general',
  },
  {
    id: 'sweet-potato-colouring',
    groups: ['mannitol'],
    class: 'doubtful',
    weight: 10,
    names: { en: 'sweet potato colouring', nl: 'kleurstof uit zoete aardappel' },
    reason: REASONS.colouring,
    source: 'general',
  },
  {
    id: 'fruit-colouring',
    groups: ['fructose', 'sorbitol'],
    class: 'doubtful',
    weight: 10,
    names: { en: 'fruit colouring', nl: 'kleurstof uit fruit' },
    reason: REASONS.colouring,
    source: 'general',
  },
];
