import { dishes, ingredients, type MealWordList } from './mealWord';

/** Takeaway, the snack bar, and what goes with a drink. */
export const FAST_FOOD: readonly MealWordList[] = [
  ...dishes('pizza', [
    [
      { onion: 72, wheat: 97, lactose: 15, fatty: 72 },
      `pizza, calzone, pinsa, margherita, margharita, quattro formaggi, quattro stagioni, Domino’s, Pizza Hut,
      Papa John’s, New York Pizza, Ristorante, 🍕`,
    ],
    [{ onion: 93, wheat: 97, lactose: 65, fatty: 65 }, 'flammkuchen, tarte flambée'],
    [{ onion: 96, wheat: 98, spicy: 40, fatty: 45 }, 'lahmacun, Turkse pizza, pide, pissaladière'],
  ]),
  ...dishes('fastFood', [
    [
      { onion: 72, wheat: 85, fatty: 78 },
      'burger, hamburger, cheeseburger, beefburger, slider, hot dog, sloppy joe, 🍔, 🌭',
    ],
    [
      { onion: 85, wheat: 96, fatty: 94 },
      `Big Mac, Whopper, Quarter Pounder, McChicken, McKroket, McDonald’s, Maccies, Maccy D’s, McDo,
      Mac Donalds, Burger King, Five Guys, Happy Meal, Bicky, KFC, fast food, junk food, snackbar,
      frietkot, mitraillette, Taco Bell, Wendy’s, Popeyes, Febo, Smullers, Kwalitaria, Zinger, McMuffin,
      Filet-O-Fish`,
    ],
    [{ onion: 92, spicy: 75, fatty: 55, wheat: 40 }, 'Nando’s'],
    [
      { onion: 50, wheat: 92, fatty: 90 },
      'nugget, McNugget, fried chicken, chicken strips, tenders, popcorn chicken, kipcorn, kipfinger, karaage',
    ],
    [
      { onion: 96, wheat: 80, fatty: 82, spicy: 35 },
      'kebab, kebap, döner, donner, shawarma, shoarma, gyro, gyros, dürüm, souvlaki, shish, 🥙',
    ],
    [{ onion: 97, wheat: 25, fatty: 98, spicy: 50 }, 'kapsalon'],
    [{ onion: 97, GOS: 98, fatty: 60, wheat: 35 }, 'falafel, 🧆'],
    [{ onion: 95, GOS: 85, fatty: 88, spicy: 45 }, 'bhaji, bhajee, pakora'],
    [
      { onion: 88, wheat: 92, fatty: 82, spicy: 30 },
      'samosa, spring roll, egg roll, loempia, vlammetje, prawn toast',
    ],
    [{ onion: 55 }, 'summer roll, rice paper roll, lettuce wrap, slawrap'],
    [{ onion: 93, wheat: 95, GOS: 72, otherFructans: 62, spicy: 50, fatty: 45 }, 'burrito, chimichanga, 🌯'],
    [{ onion: 92, wheat: 88, GOS: 30, spicy: 50, fatty: 40 }, 'fajita, enchilada, quesadilla'],
    [{ onion: 90, wheat: 40, GOS: 35, spicy: 50, fatty: 40 }, 'taco, tostada, carnitas, burrito bowl, 🌮'],
    [{ onion: 75, GOS: 25, lactose: 35, spicy: 45, fatty: 85 }, 'nacho, loaded fries, poutine'],
    [
      { onion: 62, wheat: 96, lactose: 35, fatty: 93 },
      'kroket, croquette, croqueta, bitterbal, bittergarnituur, kaaskroket',
    ],
    [
      { onion: 65, wheat: 72, fatty: 94 },
      `frikandel, frikadelle, curryworst, berenklauw, berehap, mexicano, viandel, sitostick,
      boulet speciaal, smulrol, ribster, goulashkroket, satékroket, picanto, lucifer, kipknots, grizzly,
      zigeunerstick`,
    ],
    [{ onion: 92, wheat: 96, fatty: 90, spicy: 40 }, 'bamischijf, nasischijf, bamihap, nasibal'],
    [{ onion: 10, wheat: 97, lactose: 40, fatty: 94 }, 'kaassoufflé, kaasstengel, mozzarella stick'],
    [
      { onion: 62, wheat: 98, fatty: 92 },
      'sausage roll, saucijzenbroodje, worstenbrood, frikandelbroodje, Greggs, corn dog',
    ],
    [
      { onion: 99, fatty: 97 },
      'patat oorlog, patatje oorlog, friet oorlog, oorlog, patat speciaal, patatje speciaal, friet speciaal',
    ],
    [{ onion: 99, wheat: 72, fatty: 96 }, 'frikandel speciaal, curryworst speciaal, onion ring, uienring'],
    [
      { onion: 15, wheat: 95, fatty: 97 },
      'fish and chips, fish supper, chippy, kibbeling, lekkerbek, calamari, inktvisring, tempura, 🍤',
    ],
  ]),
  ...ingredients('fastFood', [
    [{ onion: 5, fatty: 92 }, 'fries, French fries, friet, frieten, frites, patat, frit, pommes frites, 🍟'],
    [{ onion: 5, fatty: 55 }, 'oven chips, ovenfriet, ovenpatat, roast potato, roasties, gebakken aardappel'],
  ]),
  ...ingredients('snack', [
    [{ onion: 16, fatty: 85 }, 'chips, crisps, Lay’s, Walkers, Croky, Kettle, tortilla chips, ribbelchips'],
    [{ fatty: 85 }, 'ready salted, salt and vinegar, naturel chips, chips naturel, zoute chips'],
    [
      { onion: 80, fatty: 85, wheat: 25, lactose: 15 },
      `paprikachips, chips paprika, bolognesechips, Doritos, Pringles, Monster Munch, Wotsits, Quavers,
      Hula Hoops, Cheetos, Bugles, Wokkels, Nibbit, Hamka’s, borrelnoot, Bombay mix`,
    ],
    [{ fatty: 25 }, 'popcorn, 🍿'],
    [{ onion: 25, fatty: 70 }, 'prawn cracker, kroepoek, pork scratchings'],
    [{ GOS: 70, fatty: 45 }, 'poppadom, papadum'],
    [
      { wheat: 100, onion: 8 },
      'pretzel, breadstick, grissini, soepstengel, zoute stokjes, Tuc, Ritz, Twiglets, 🥨',
    ],
    [{ GOS: 45, otherFructans: 35, fatty: 45 }, 'nut, mixed nuts, noot, noten, nootje, notenmix'],
    [{ GOS: 55, otherFructans: 92, fatty: 35 }, 'trail mix, studentenhaver'],
    [{ fatty: 35 }, 'peanut, pinda, walnut, walnoot, pecan, pecannoot, macadamia, @cashew, @pistachio, 🥜'],
    [{}, '@hazelnut, @seed'],
  ]),
  ...dishes('snack', [
    [
      { onion: 55, wheat: 65, fatty: 78 },
      `nibbles, canapé, party food, charcuterie, platter, borrelhap, borrelplank, hapje, zoutje,
      aperitiefhapje`,
    ],
    [{ onion: 15, wheat: 65, fatty: 85, lactose: 15 }, 'cheese board, kaasplank, kaasschotel'],
  ]),
];
