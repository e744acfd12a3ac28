import { defineStrings } from './defineStrings';

export const tolerances = defineStrings({
  en: {
    title: 'Your tolerances',
    intro:
      "FODMAPs come in six groups, and few people react to all of them. Set what you know; leave the rest on “Don't know yet”.",
    levels: {
      tolerates: 'I tolerate it',
      limited: 'A little is fine',
      avoid: 'I avoid it',
      unknown: "Don't know yet",
    },
    levelHints: {
      tolerates: 'Normal portions are fine. Counts lightly.',
      limited: 'Larger portions bother me. Counts partly.',
      avoid: 'A little bothers me. Counts in full.',
      unknown: 'Not tested. Counts almost in full.',
    },
    foods: {
      fructose: 'Honey, apple, pear, mango, agave and fruit juice',
      lactose: 'Milk, yoghurt, custard, ice cream and quark',
      fructans: 'Onion, garlic, leek, wheat, rye and inulin',
      GOS: 'Beans, lentils, chickpeas, soy beans and cashews',
      sorbitol: 'Apple, pear, stone fruit and sugar-free sweets',
      mannitol: 'Mushrooms, cauliflower, celery and sweet potato',
    },
    coversAll: 'Your choice counts for all of these.',
    wouldGive: 'This product becomes: {{verdict}}',
  },
  nl: {
    title: 'Je toleranties',
    intro:
      "Er zijn zes groepen FODMAP's, en bijna niemand reageert op alle zes. Stel in wat je weet en laat de rest op “Weet ik nog niet”.",
    levels: {
      tolerates: 'Verdraag ik',
      limited: 'Een beetje kan',
      avoid: 'Vermijd ik',
      unknown: 'Weet ik nog niet',
    },
    levelHints: {
      tolerates: 'Een gewone portie kan. Telt licht mee.',
      limited: 'Een grotere portie geeft last. Telt deels mee.',
      avoid: 'Een beetje geeft al last. Telt volledig mee.',
      unknown: 'Niet getest. Telt bijna volledig mee.',
    },
    foods: {
      fructose: 'Honing, appel, peer, mango, agave en vruchtensap',
      lactose: 'Melk, yoghurt, vla, roomijs en kwark',
      fructans: 'Ui, knoflook, prei, tarwe, rogge en inuline',
      GOS: 'Bonen, linzen, kikkererwten, sojabonen en cashewnoten',
      sorbitol: 'Appel, peer, steenvruchten en suikervrij snoep',
      mannitol: 'Champignons, bloemkool, bleekselderij en zoete aardappel',
    },
    coversAll: 'Je keuze geldt voor allemaal.',
    wouldGive: 'Dit product wordt dan: {{verdict}}',
  },
});
