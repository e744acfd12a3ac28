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
      tolerates: 'Normal portions are fine.',
      limited: 'Larger portions bother me.',
      avoid: 'A little bothers me.',
      unknown: 'The app stays careful with it.',
    },
    foods: {
      fructose: 'Honey, apple, pear, mango, agave and fruit juice',
      lactose: 'Milk, yoghurt, custard, ice cream and quark',
      fructans: 'Onion, garlic, leek, wheat, rye and inulin',
      GOS: 'Beans, lentils, chickpeas, soy beans and cashews',
      sorbitol: 'Apple, pear, stone fruit and sugar-free sweets',
      mannitol: 'Mushrooms, cauliflower, celery and sweet potato',
    },
    families: { 'onion-garlic': 'onion and garlic', wheat: 'wheat and its relatives' },
    set: '{{groups}} of 6 groups set',
    setWithExceptions_one: '{{groups}} of 6 groups set, and 1 exception',
    setWithExceptions_other: '{{groups}} of 6 groups set, and {{count}} exceptions',
    added: 'Added {{food}}',
    allGroups: {
      name: 'all six groups',
      set: 'Set all six at once',
      reach: 'Sets every group to one level. Foods with a tolerance of their own keep it.',
    },
    reach: {
      group: '{{foods}}. Your choice counts for all of these, unless a food has its own.',
      foods: 'Counts only for {{foods}}, whatever you set for {{groups}}.',
      freeFood:
        'A food can bother you for other reasons than FODMAPs. Limit or avoid {{foods}}, and it counts in your verdicts.',
    },
    notSet: 'Not set',
    follows: 'Same as {{groups}}',
    followsHint: 'No tolerance of its own.',
    subject: 'Group or food',
    heldBy: 'The verdict stays the same because of {{foods}}.',
    heldByException: 'The verdict stays the same because of your own tolerance for {{foods}}.',
    wouldGive: 'The verdict becomes: {{verdict}}',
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
      tolerates: 'Een gewone portie kan.',
      limited: 'Een grotere portie geeft last.',
      avoid: 'Een beetje geeft al last.',
      unknown: 'De app blijft er voorzichtig mee.',
    },
    foods: {
      fructose: 'Honing, appel, peer, mango, agave en vruchtensap',
      lactose: 'Melk, yoghurt, vla, roomijs en kwark',
      fructans: 'Ui, knoflook, prei, tarwe, rogge en inuline',
      GOS: 'Bonen, linzen, kikkererwten, sojabonen en cashewnoten',
      sorbitol: 'Appel, peer, steenvruchten en suikervrij snoep',
      mannitol: 'Champignons, bloemkool, bleekselderij en zoete aardappel',
    },
    families: { 'onion-garlic': 'ui en knoflook', wheat: 'tarwe en verwante granen' },
    set: '{{groups}} van de 6 groepen ingesteld',
    setWithExceptions_one: '{{groups}} van de 6 groepen ingesteld, en 1 uitzondering',
    setWithExceptions_other: '{{groups}} van de 6 groepen ingesteld, en {{count}} uitzonderingen',
    added: 'Toegevoegde {{food}}',
    allGroups: {
      name: 'alle zes groepen',
      set: 'Alle zes tegelijk instellen',
      reach: 'Zet elke groep op hetzelfde niveau. Wat je apart hebt ingesteld, blijft staan.',
    },
    reach: {
      group: '{{foods}}. Je keuze geldt voor allemaal, tenzij iets een eigen tolerantie heeft.',
      foods: 'Geldt alleen voor {{foods}}, wat je ook instelt voor {{groups}}.',
      freeFood:
        "Eten kan ook om andere redenen dan FODMAP's last geven. Beperk of vermijd je {{foods}}, dan telt dat mee in het oordeel.",
    },
    notSet: 'Niet ingesteld',
    follows: 'Net als {{groups}}',
    followsHint: 'Geen eigen tolerantie.',
    subject: 'Groep of voedingsmiddel',
    heldBy: 'Het oordeel blijft gelijk door {{foods}}.',
    heldByException: 'Het oordeel blijft gelijk door je eigen tolerantie voor {{foods}}.',
    wouldGive: 'Het oordeel wordt dan: {{verdict}}',
  },
});
