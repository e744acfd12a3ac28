import { ingredients, words, type MealWordList } from './mealWord';

/** Single foods. Their onion is what a cook adds to them; the labels' lexicon gives their own groups. */
export const PLAIN_INGREDIENTS: readonly MealWordList[] = [
  ...ingredients('meat', [
    [
      { onion: 32 },
      `chicken, turkey, breast, thigh, drumstick, fillet, poussin, kip, kipfilet, kippendij, kippenpoot,
      kippenbout, kalkoen, haantje, filet, poulet, pollo, 🍗`,
    ],
    [
      { onion: 42, fatty: 30 },
      `meat, beef, pork, lamb, mutton, veal, venison, duck, goose, rabbit, pheasant, partridge, guinea fowl, game,
      liver, oxtail, shank, shoulder, loin, tenderloin, chop, cutlet, joint, vlees, rund, runder, rundvlees,
      varken, varkensvlees, varkenshaas, lam, lamsvlees, lamsbout, kalf, kalfsvlees, hert, ree, haas, eend,
      konijn, fazant, parelhoen, kwartel, wild zwijn, lever, karbonade, kotelet, schenkel, procureur, gebraad,
      lapje, wang, carne, 🍖`,
    ],
    [{ onion: 68, fatty: 40 }, 'mince, minced beef, ground beef, gehakt, rundergehakt, kipgehakt'],
    [
      { onion: 24, fatty: 30 },
      'steak, sirloin, ribeye, rump, gammon, biefstuk, bief, entrecote, ossenhaas, tournedos, bavette, tartaar, 🥩',
    ],
    [
      { onion: 20, fatty: 68 },
      'bacon, rasher, lardon, pancetta, pork belly, spek, spekje, speklap, buikspek, ontbijtspek, 🥓',
    ],
    [
      { onion: 12 },
      `ham, prosciutto, Parma ham, serrano, pastrami, corned beef, cold cuts, hesp, achterham, beenham, rosbief,
      rookvlees, fricandeau, vleeswaren, kippenwit, coppa`,
    ],
    [
      { onion: 55, fatty: 65 },
      'salami, pepperoni, mortadella, cervelaat, boterhamworst, grillworst, fuet, metworst',
    ],
    [{ onion: 50 }, '@tofu, tofu, tahoe, tempeh, tempé, Quorn, jackfruit, vleesvervanger, kipstuckjes'],
    [{ onion: 55, wheat: 60 }, 'seitan'],
  ]),
  ...ingredients('fish', [
    [
      { onion: 22 },
      `fish, salmon, tuna, cod, haddock, hake, pollock, plaice, sole, trout, bass, sea bass, bream, monkfish,
      halibut, swordfish, tilapia, anchovy, sardine, vis, zalm, tonijn, kabeljauw, schelvis, heek, koolvis, schol,
      tong, sliptong, forel, zeebaars, dorade, zeeduivel, heilbot, tarbot, pangasius, witvis, skrei, ansjovis,
      sardien, moot, 🐟`,
    ],
    [{ onion: 22, fatty: 45 }, 'mackerel, kipper, eel, makreel, paling'],
    [{ onion: 60, fatty: 45 }, 'herring, rollmop, haring, maatje, rolmops, Hollandse nieuwe'],
    [
      { onion: 42 },
      `prawn, shrimp, seafood, crab, lobster, scallop, squid, octopus, clam, mussel, garnaal, garnalen, gamba,
      scampi, krab, kreeft, coquille, inktvis, zeevruchten, kokkel, 🦐, 🦀, 🦞, 🦑, 🦪`,
    ],
    [{ onion: 15 }, 'smoked salmon, gerookte zalm, oyster, oester, surimi'],
  ]),
  ...ingredients('egg', [
    [{ onion: 5 }, 'egg, boiled egg, poached egg, ei, eitje, eieren, gekookt ei, gekookt eitje, 🥚'],
    [{ onion: 5, fatty: 30 }, 'fried egg, spiegelei, gebakken ei, gebakken eitje, 🍳'],
  ]),
  ...ingredients('vegetable', [
    [{}, '@onion, @shallot, @garlic, @leek, @spring-onion'],
    [{ onion: 100 }, '🧅, 🧄'],
    [{ onion: 50, GOS: 100, otherFructans: 100 }, '🫘'],
    [
      { onion: 20 },
      `@vegetable, @potato, broccoli, brocolli, @asparagus, @artichoke, @jerusalem-artichoke, @beetroot, @brussels-sprouts, @pea,
      @snow-pea, @sugar-snap, @celery, @sweetcorn, @soybean, green bean, runner bean, French bean, sperzieboon,
      snijboon, boontje, haricots verts, prinsessenboon, celeriac, knolselderij, knolselder, patatten, pieper,
      spud, tattie, lof, 🥔, 🥦, 🥬`,
    ],
    [
      { onion: 36 },
      `@mushroom, @cauliflower, @sweet-potato, @butternut-squash, @savoy-cabbage, pumpkin, squash, aubergine,
      eggplant, courgette, zucchini, spinach, kale, cabbage, peppers, bell pepper, red pepper, pompoen, spinazie,
      kool, spitskool, paksoi, oyster mushroom, oesterzwam, 🍆, 🍠`,
    ],
    [{ onion: 45, fructose: 50, sorbitol: 50 }, 'red cabbage, rode kool'],
    [{ onion: 25, mannitol: 75 }, 'sauerkraut, zuurkool'],
    [{ onion: 36, mannitol: 100 }, '🍄'],
    [
      { onion: 35, mannitol: 22, GOS: 12, otherFructans: 12 },
      'veg, vegetable, veggies, greens, groente, groenten',
    ],
    [{ onion: 50 }, '@beans, @split-pea'],
    [{ onion: 75, GOS: 100, otherFructans: 100 }, 'baked beans, refried beans, witte bonen in tomatensaus'],
    [{ onion: 16 }, 'tomato, tomaat, paprika, corn, maïs, olive, olijf, olijven, @avocado, 🍅, 🌽, 🫑'],
    [{ onion: 16, sorbitol: 35 }, 'avo, 🥑'],
    [
      { onion: 6 },
      `cucumber, carrot, lettuce, rocket, radish, cress, gherkin, cherry tomato, komkommer, wortel, worteltje,
      peen, sla, ijsbergsla, rucola, veldsla, radijs, tuinkers, augurk, snoeptomaat, snoepgroente, 🥕, 🥒`,
    ],
  ]),
  ...words('ingredient', { kind: 'vegetable', replaces: ['wheat'] }, [[{ onion: 62 }, '@lentil, @chickpea']]),
  ...ingredients('fruit', [
    [
      {},
      `@fruity, @apple, @pear, @cherry, @mango, @fig, @dried-fig, @watermelon, @apricot, @peach, @nectarine, @plum,
      @prune, @blackberry, @lychee, @date, @raisin, @dried-cranberry, @goji, @persimmon, @cranberry, @grape,
      @strawberry, @banana, orange, sinaasappel, appelsien, pineapple, easy peeler, 🍊, 🥝, 🍍, 🫐, 🍈`,
    ],
    [
      { fructose: 100, sorbitol: 100 },
      'Granny Smith, Pink Lady, Elstar, Jonagold, appelmoes, apple sauce, 🍎, 🍏, 🍐, 🍒',
    ],
    [{ fructose: 100 }, '🥭, 🍯'],
    [{ sorbitol: 100 }, '🍑'],
    [{ fructose: 100, mannitol: 100, otherFructans: 100 }, '🍉'],
    [{ fructose: 35 }, '🍓, 🍇'],
    [{ otherFructans: 35 }, 'pomegranate, granaatappel, 🍌'],
    [{ fructose: 25, sorbitol: 25 }, 'berry, berries, bes, rood fruit, bosvruchten'],
    [{ fructose: 48, sorbitol: 42 }, 'fruit, vrucht'],
    [{ fructose: 75, sorbitol: 68 }, 'fruit salad, fruit cocktail, fruitsalade, fruitsla, fruithapje'],
    [{ otherFructans: 80, sorbitol: 55, fructose: 40 }, 'dried fruit, gedroogd fruit, tutti frutti'],
  ]),
  ...words('ingredient', { kind: 'fruit', taste: 'either' }, [
    [{ onion: 10 }, 'lemon, lime, citroen, limoen, 🍋'],
  ]),
  ...words('ingredient', { kind: 'snack', replaces: ['lactose'] }, [[{}, '@almond, @coconut, @soy']]),
  ...words('ingredient', { frees: ['lactose'] }, [
    [{ sorbitol: 35, fatty: 35, onion: 35 }, 'coconut milk, coconut cream, kokosmelk, santen'],
  ]),
  ...words('ingredient', { kind: 'dairy', taste: 'sweet' }, [
    [{}, '@milk, @buttermilk, @yoghurt, @custard, @condensed-milk'],
    [
      { lactose: 100 },
      `Greek yoghurt, Greek yogurt, Griekse yoghurt, Turkse yoghurt, Activia, Müller, Vifit, Oikos,
 yog, 🥛`,
    ],
    [{ lactose: 80 }, '@quark'],
  ]),
  ...ingredients('dairy', [
    [{ lactose: 55, fatty: 55 }, '@cream, clotted cream'],
    [{ lactose: 55, fatty: 25 }, '@fresh-cheese, Philadelphia, smeerkaas, zuivelspread, Dairylea'],
    [{ lactose: 55, fatty: 45, onion: 85 }, 'Boursin, kruidenkaas, kruidenroomkaas, Paturain, heksenkaas'],
    [{ fatty: 15 }, '@butter, butter, boter, 🧈'],
  ]),
  ...words('ingredient', { kind: 'dairy', taste: 'savoury' }, [
    [{ onion: 3, lactose: 4, fatty: 25 }, '@cheese, cheese, cheddar, kaas, Gouda, Babybel, 🧀'],
    [
      { onion: 22, lactose: 12, fatty: 35 },
      `feta, halloumi, mozzarella, burrata, parmesan, pecorino, gorgonzola, stilton, brie, camembert, gruyère,
      goat’s cheese, goat cheese, blue cheese, geitenkaas, blauwe kaas, Parmezaan, Parmezaanse kaas`,
    ],
  ]),
];
