import { words, type MealWordList } from './mealWord';

/** Sauces, dips and seasonings: where most onion and garlic hides. */
export const SAUCES: readonly MealWordList[] = [
  ...words('dish', {}, [
    [{ onion: 62, lactose: 18, wheat: 18 }, 'sauce, saus, sausje, glaze'],
    [{ onion: 35, fatty: 25 }, 'spread, smeersel'],
    [{ onion: 30 }, 'filling, vulling, topping, rolletje, torentje'],
  ]),
  ...words('dish', { taste: 'savoury' }, [
    [
      { onion: 90 },
      `tomato sauce, pasta sauce, red sauce, Dolmio, marinade, rub, tomatensaus, pastasaus, rode saus, woksaus,
      salsa, pico de gallo, salsa verde, sofrito, soffritto, zigeunersaus, romesco, ajvar, muhammara`,
    ],
    [{ onion: 42, fatty: 25 }, 'dressing, vinaigrette, dip'],
    [{ onion: 70, wheat: 55 }, 'gravy, Bisto, demi-glace, madeirasaus, jachtsaus, bread sauce'],
    [{ onion: 35, fatty: 35, wheat: 15 }, 'jus, vleesjus'],
    [
      { onion: 97, fatty: 55 },
      'aioli, allioli, kruidenboter, herb butter, looksaus, rouille, toum, chimichurri, gremolata, persillade, mojo',
    ],
    [{ onion: 90, fatty: 45, GOS: 25 }, 'pesto, pistou, tapenade, rempah'],
    [{ onion: 90, GOS: 100 }, 'hummus, houmous, humous, hoemoes, humus'],
    [{ onion: 92 }, 'baba ganoush, baba ganouj, moutabal'],
    [{ onion: 80, sorbitol: 65, fatty: 35 }, 'guacamole, guac'],
    [{ onion: 88, lactose: 80 }, 'tzatziki, cacik, ranch'],
    [{ onion: 35, lactose: 88 }, 'raita, labneh'],
    [
      { onion: 20, lactose: 92, wheat: 82, fatty: 45 },
      'béchamel, white sauce, cheese sauce, parsley sauce, mornay, bechamelsaus, kaassaus, witte saus',
    ],
    [
      { onion: 62, lactose: 80, fatty: 70 },
      'cream sauce, peppercorn sauce, roomsaus, pepersaus, peperroomsaus',
    ],
    [
      { onion: 55, fatty: 85 },
      'hollandaise, béarnaise, beurre blanc, tartare sauce, tartar sauce, ravigote, remoulade',
    ],
    [{ onion: 85, fatty: 80, spicy: 35 }, 'andalouse, samurai, samoerai, joppie, joppiesaus, burger sauce'],
    [{ onion: 82, fatty: 62, spicy: 30 }, 'peanut sauce, satay sauce, pindasaus, satésaus'],
    [
      { onion: 82, fructose: 35 },
      'barbecue sauce, BBQ sauce, barbecuesaus, hoisin, brown sauce, HP sauce, curry ketchup, currysaus',
    ],
    [{ onion: 75, fructose: 40 }, 'chutney, relish, pickle, Branston, piccalilli, atjar'],
    [
      { onion: 80, spicy: 92 },
      `sambal, sriracha, harissa, gochujang, kimchi, chipotle, hot sauce, chilli sauce, chili sauce, Tabasco,
      chilli oil, chili crisp, zhoug, curry paste, currypasta, chermoula`,
    ],
    [{ onion: 88, spicy: 45, fructose: 25 }, 'sweet chilli, sweet chili, chilisaus, zoete chilisaus'],
  ]),
  ...words('ingredient', { taste: 'savoury' }, [
    [
      { onion: 6, fatty: 62 },
      'mayo, mayonnaise, mayonaise, fritessaus, frietsaus, salad cream, cocktailsaus',
    ],
    [{ onion: 25, fructose: 15 }, '@table-sauce, tomato ketchup, tomatenketchup'],
    [{ onion: 70 }, '@stock, @savoury-preparation, @dried-vegetables'],
    [
      { onion: 45 },
      '@soy-sauce, soy sauce, sojasaus, ketjap, miso, oyster sauce, oestersaus, fish sauce, vissaus',
    ],
    [
      { onion: 55, spicy: 35 },
      'kerrie, curried, curry powder, ras el hanout, garam masala, za’atar, baharat, dukkah',
    ],
    [
      { onion: 45, spicy: 92 },
      'jalapeño, chillies, chilli flakes, cayenne, habanero, chilipeper, chilivlokken, rode peper, Spaanse peper',
    ],
    [
      { onion: 28 },
      `@savoury, herb, parsley, coriander, basil, thyme, rosemary, sage, dill, oregano, tarragon, cumin, caper,
      mustard, tahini, balsamic, lemongrass, truffle, kruiden, peterselie, koriander, basilicum, tijm, rozemarijn,
      salie, dille, dragon, komijn, kappertje, mosterd, tahin, balsamico, citroengras, truffel`,
    ],
    [
      { onion: 12 },
      `chive, bieslook, pepper, peper, garlic infused oil, garlic oil, knoflookolie, saffron, saffraan,
      turmeric, kurkuma, sumac`,
    ],
  ]),
];
