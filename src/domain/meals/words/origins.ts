import { words, type MealWordList } from './mealWord';

/** The words that say who made a meal, and so whether it follows the user's own kitchen. */
export const ORIGINS: readonly MealWordList[] = [
  ...words('style', { isHomemade: true }, [
    [{}, 'homemade, home cooked, from scratch, zelfgemaakt, huisgemaakt, zelfgekookt, eigengemaakt'],
    [{ 'onion-garlic': 75 }, 'HelloFresh, Gousto, Marley Spoon, maaltijdbox, verspakket'],
  ]),
  ...words('style', { isHomemade: false }, [
    [
      { 'onion-garlic': 72, wheat: 35, fatty: 50 },
      `takeaway, takeout, delivery, Deliveroo, Just Eat, Uber Eats, restaurant, eating out, meal out, ate out,
      pub, pub lunch, carvery, Wetherspoons, buffet, ready meal, microwave meal, afhaal, afgehaald, Thuisbezorgd,
      bezorgd, besteld, uit eten, etentje, eetcafé, kant en klaar, magnetronmaaltijd, traiteur`,
    ],
    [{ 'onion-garlic': 75 }, 'Knorr, Honig, Maggi, Conimex, wereldgerecht'],
    [
      { 'onion-garlic': 35, wheat: 30 },
      'canteen, cafeteria, kantine, bedrijfsrestaurant, Pret, Subway, La Place, Panos',
    ],
  ]),
  ...words('filler', { isHomemade: false }, [
    [
      {},
      `bought, store bought, shop bought, ready made, supermarket, deli, canned, tinned, can, tin, jar, jarred, packet,
      instant, frozen, gekocht, supermarkt, blik, uit pot, uit een pot, uit een potje, uit een pakje, uit een zakje,
      uit zak, diepvries`,
    ],
    [
      {},
      `at friends, at a friends, at my parents, at a party, wedding, hotel, bij vrienden, bij oma, bij mijn ouders,
      bij mijn moeder, op visite, op een feestje, bruiloft`,
    ],
    [
      {},
      `AH, Albert Heijn, Jumbo, Lidl, Aldi, Hema, Colruyt, Delhaize, Tesco, Sainsbury, Asda, Morrisons,
      Waitrose, M&S, Campina, Arla, Danone, Kellogg, Heinz, Unox, Calvé, Lu, Verkade, McVities,
      Quaker, Jordans, Jacob’s, Becel, Zonnatura, De Ruijter, Venz, Melkunie, Milbona, Nestlé, Iglo,
      Sainsbury’s, Campbell’s, Baxters, Trader Joe’s, Whole Foods, Costco, Kirkland`,
    ],
  ]),
];
