import { words, type MealWordList } from './mealWord';

/** Cuisines, ways of cooking and other signs of a recipe. Their onion and heat count only in a savoury meal. */
export const STYLES: readonly MealWordList[] = [
  ...words('style', {}, [
    [
      { 'onion-garlic': 85, spicy: 55 },
      `Thai, Thais, Indian, Indiaas, Indiase, Indisch, Indonesian, Indonesisch, Indo, Javaans, Balinees,
      Balinese, Surinaams, Mexican, Mexicaans, Tex Mex, Korean, Koreaans, Malaysian, Maleisisch, Sri Lankan,
      Sri Lankaans, Pakistani, Goan, Keralan, Punjabi, Bengali, Bombay, Nepalese, Szechuan, Sichuan, Cajun,
      Creole, Creools, Caribbean, Caribisch, Antilliaans, Jamaican, Jamaicaans, Ethiopian, Ethiopisch,
      Kashmiri, Mongolian, Singapore, Singaporean, Burmese, Toko, Siam, Bali, Manis`,
    ],
    [
      { 'onion-garlic': 80, spicy: 15 },
      `Chinese, Chinees, Cantonese, Kantonees, Peking, Asian, Aziatisch, oriental, oosters, Vietnamese,
      Vietnamees, Moroccan, Marokkaans, Turkish, Turks, Lebanese, Libanees, Libanese, Persian, Perzisch,
      Middle Eastern, Midden-Oosters, Arabisch, Syrian, Syrisch, Tunisian, Tunesisch, African, Afrikaans,
      Israeli, Egyptian, Egyptisch, Afghan, Afghaans, Peruvian, Peruaans, Brazilian, Braziliaans, Cuban,
      Cubaans, Argentijns, Filipino, Hungarian, Hongaars, Ottolenghi, Balkan, Bulgarian`,
    ],
    [
      { 'onion-garlic': 68 },
      `Italian, Italiaans, Italiaan, Greek, Grieks, Griek, Spanish, Spaans, Portuguese, Portugees, Portugese,
      Mediterranean, mediterraan, mediterrane, Provençal, Provençale, Provençaals, Tuscan, Toscaans,
      Sicilian, Siciliaans, Catalan, Catalaans, Basque, Baskisch, Napolitaans, Neapolitan, Japanese, Japans,
      Japanner, Polish, Pools, Russian, Russisch, Californian, Hawaiian, Hawaii, Cypriot`,
    ],
    [
      { 'onion-garlic': 25 },
      `French, Frans, Vlaams, Flemish, Belgian, Belgisch, Dutch, Hollands, Limburgs, Zeeuws, Brabants, Friese,
      Gents, Luiks, Ardens, Ardeense, German, Duits, Swedish, Zweeds, Scandinavisch, Irish, Iers, Scottish,
      Welsh, English, Engels, British, American, Amerikaans, Southern, Zwitsers, boeren, rustic, country`,
    ],
    [
      { 'onion-garlic': 70 },
      `braised, stewed, slow cooked, slow cooker, one pot, one pan, pulled, smothered, loaded,
      gestoofd, gesmoord, eenpans, stoof, sticky, marinated, gemarineerd, seasoned, blackened, gekruid, kruidig`,
    ],
    [{ 'onion-garlic': 70, wheat: 35 }, 'stuffed, filled, gevuld, gevulde'],
    [{ 'onion-garlic': 48 }, 'barbecued, smoky, glazed, geglaceerd, gelakt, hearty'],
    [
      { 'onion-garlic': 30 },
      `roast, roasted, baked, grilled, broiled, griddled, chargrilled, charred, sautéed, seared, pan fried, oven,
      air fryer, geroosterd, gegrild, grill, gebraden, gebakken, gepoft, gesauteerd, veggie,
      vegetarian, vega, vegetarisch, caramelised, gekarameliseerd, pickled, ingelegd, herby, herbed`,
    ],
    [{ 'onion-garlic': 45, spicy: 30 }, 'spiced, fragrant, aromatic, geurig'],
    [
      { 'onion-garlic': 70, spicy: 92 },
      `spicy, fiery, devilled, deviled, diavola, diablo, pittig, pikant, heet, hete, scherp, pedis, pedas,
      piri piri, peri peri, pili pili, jerk, buffalo, firecracker, hot and sour, 🌶`,
    ],
    [{ 'onion-garlic': 60, lactose: 72, fatty: 50 }, 'creamy, creamed, romig, à la crème'],
    [{ 'onion-garlic': 25, lactose: 20, fatty: 55 }, 'cheesy, gegratineerd, buttery'],
    [{ 'onion-garlic': 25, wheat: 40, fatty: 45 }, 'crispy, crunchy, crusted, krokant, knapperig, korst'],
    [
      { 'onion-garlic': 20, wheat: 92, fatty: 70 },
      'breaded, battered, crumbed, gepaneerd, beslag, beer battered, beer batter',
    ],
    [{ 'onion-garlic': 20, wheat: 35, fatty: 55 }, 'fried'],
    [{ 'onion-garlic': 55, wheat: 60, lactose: 78, fatty: 60 }, 'scalloped, au gratin, à la king'],
    [{ 'onion-garlic': 20, wheat: 45, fatty: 95 }, 'deep fried, greasy, gefrituurd, frituur, vettig, vette'],
    [
      {},
      `easy, quick, simple, best, ultimate, classic, perfect, recipe, style, favourite, favorite, mum, mom, dad,
      nan, gran, grandma, christmas, easter, party, no bake, makkelijk, snel, snelle, simpel, lekkerste, klassiek,
      recept, oma, mama, moeder, kerst, paas, heerlijk, feestelijk, luxe, delicious, tasty, good, zesty, tangy,
      deluxe, luxury, old fashioned, skinny, healthy, chewy, fluffy, potted, candied, whipped, mashed, treat, delight`,
    ],
    [{ lactose: 85 }, 'milky'],
    [{ sorbitol: 35 }, 'sugar free, no added sugar, suikervrij, zonder suiker toegevoegd'],
  ]),
  ...words('style', { taste: 'savoury' }, [[{ 'onion-garlic': 50 }, 'savoury, savory, hartig']]),
];
