import type { DishRecipe } from '../dish';

export const SAVOURY_DISHES: readonly DishRecipe[] = [
  {
    holds: ['wheat'],
    mayHold: ['onion', 'garlic'],
    names: {
      en: `pizza, calzone, ravioli, tortellini, dumpling, gyoza, dim sum, ramen, chow mein, lo mein,
        spring roll, egg roll, samosa, empanada, pasty, sausage roll, stuffing, quesadilla, fajita,
        enchilada, wonton, bao`,
      nl: `pizza, calzone, ravioli, tortellini, dumpling, gyoza, ramen, loempia, samosa, empanada,
        saucijzenbroodje, worstenbroodje, frikandelbroodje, quesadilla, fajita, enchilada, flammkuchen,
        saucijs, saucijsje, pide`,
    },
  },
  {
    holds: ['wheat', 'onion', 'garlic'],
    mayHold: [],
    names: {
      en: 'kebab, doner, shawarma, gyro, lahmacun, spag bol',
      nl: 'döner, kebab, bami, bami goreng, bamischijf, lahmacun, Turkse pizza',
    },
  },
  {
    holds: ['wheat', 'onion'],
    mayHold: ['garlic', 'milk'],
    names: { en: 'lasagne, lasagna, cannelloni', nl: 'lasagne, lasagna, cannelloni' },
  },
  {
    holds: ['wheat', 'milk'],
    mayHold: [],
    names: {
      en: `mac and cheese, macaroni cheese, béchamel, white sauce, cheese sauce, mac n cheese,
        toad in the hole`,
      nl: 'bechamel, bechamelsaus, kaassaus, kaassoufflé',
    },
  },
  {
    holds: ['wheat'],
    mayHold: ['onion', 'milk'],
    names: {
      en: 'croquette, quiche, pot pie',
      nl: `kroket, kroketten, bitterbal, bitterballen, ragout, quiche, hartige taart, pasteitje,
        vol-au-vent`,
    },
  },
  {
    holds: ['wheat'],
    mayHold: [],
    names: {
      en: `schnitzel, nugget, fish finger, fish stick, fish and chips, fried chicken, tempura, gnocchi,
        calamari, scotch egg, breaded, battered, fish n chips, katsu`,
      nl: `schnitzel, nugget, visstick, kibbeling, lekkerbekje, tempura, gnocchi, cordon bleu, gepaneerd,
        gepaneerde, kipkrokant, kipcorn`,
    },
  },
  {
    holds: ['wheat'],
    mayHold: ['onion'],
    names: {
      en: 'burger, hamburger, cheeseburger, hot dog, big mac, whopper',
      nl: 'burger, hamburger, cheeseburger, hotdog, kipburger',
    },
  },
  {
    holds: [],
    mayHold: ['wheat', 'onion'],
    names: {
      en: 'meatball, meatloaf, fishcake, bangers, chipolata',
      nl: `gehaktbal, gehaktballen, balletjes, gehaktbrood, frikandel, slavink, boomstammetje, blinde vink`,
    },
  },
  {
    holds: ['wheat', 'garlic'],
    mayHold: [],
    names: { en: 'bruschetta, aglio e olio, Caesar salad', nl: 'bruschetta, aglio e olio, caesarsalade' },
  },
  { holds: [], mayHold: ['cream', 'garlic'], names: { en: 'carbonara, alfredo', nl: 'carbonara' } },
  {
    holds: ['onion', 'garlic'],
    mayHold: [],
    names: {
      en: `bolognese, ragù, marinara, arrabbiata, ratatouille, shakshuka, gazpacho, paella, jambalaya,
        biryani, rendang, madras, vindaloo, jalfrezi, rogan josh, balti, tagine, fried rice, nasi goreng,
        chicken curry, beef curry, lamb curry, vegetable curry, green curry, red curry, thai curry,
        curry paste, curry sauce, tikka, tandoori, soffritto, sofrito`,
      nl: `bolognese, bolognesesaus, pastasaus, arrabbiata, ratatouille, shakshuka, gazpacho, paella,
        biryani, rendang, tajine, nasi, nasi goreng, shoarma, gyros, kapsalon, babi pangang, roti, soto,
        rijsttafel, kipcurry, kip kerrie, kip siam, groene curry, rode curry, gele curry, currypasta,
        currysaus, kerriesaus, boemboe, tandoori, ajam`,
    },
  },
  {
    holds: ['onion', 'garlic'],
    mayHold: ['cream'],
    names: {
      en: 'tikka masala, korma, butter chicken, moussaka, stroganoff',
      nl: 'tikka masala, korma, butter chicken, moussaka, stroganoff',
    },
  },
  {
    holds: ['onion'],
    mayHold: ['garlic'],
    names: {
      en: 'risotto, goulash, cottage pie, shepherd’s pie, pilaf, pilau, bhaji, pico de gallo, hotpot',
      nl: `risotto, goulash, hachee, hutspot, stoofvlees, zuurvlees, pilav, jachtschotel, waterzooi, stoverij`,
    },
  },
  {
    holds: ['beans', 'onion', 'garlic'],
    mayHold: [],
    names: {
      en: 'chili con carne, chilli con carne, chili sin carne, minestrone',
      nl: 'chili con carne, chili sin carne, minestrone',
    },
  },
  { holds: ['beans', 'wheat'], mayHold: ['onion', 'garlic'], names: { en: 'burrito', nl: 'burrito' } },
  {
    holds: ['chickpea', 'onion', 'garlic'],
    mayHold: [],
    names: { en: 'falafel, chana masala', nl: 'falafel' },
  },
  {
    holds: ['split-pea', 'onion', 'leek'],
    mayHold: [],
    names: { en: 'pea soup, split pea soup', nl: 'erwtensoep, snert' },
  },
  {
    holds: ['garlic'],
    mayHold: [],
    names: {
      en: 'aioli, tapenade, chimichurri, kimchi, sriracha, sweet chilli sauce, gochujang',
      nl: 'aioli, tapenade, chimichurri, kimchi, sriracha, kruidenboter, chilisaus',
    },
  },
  { holds: [], mayHold: ['wheat', 'beans', 'mushroom'], names: { en: 'full English', nl: 'Engels ontbijt' } },
  { holds: ['garlic'], mayHold: ['cashew'], names: { en: 'pesto', nl: 'pesto' } },
  { holds: ['garlic', 'yoghurt'], mayHold: [], names: { en: 'tzatziki', nl: 'tzatziki' } },
  { holds: ['avocado'], mayHold: ['onion', 'garlic'], names: { en: 'guacamole', nl: 'guacamole' } },
  { holds: ['wheat'], mayHold: ['spring-onion'], names: { en: 'tabbouleh', nl: 'tabouleh, taboulé' } },
  {
    holds: [],
    mayHold: ['onion', 'garlic'],
    names: {
      en: `satay, pumpkin soup, kofta, laksa, tom yum, teriyaki, pad thai, pho, taco, nachos, barbecue sauce,
        BBQ sauce, hoisin, tomato soup, chicken soup, vegetable soup, stir fry, cup a soup, Chinese takeaway,
        Indian takeaway`,
      nl: `saté, satésaus, pompoensoep, paprikachips, köfte, laksa, tom kha, pindasaus, teriyaki, pad thai,
        pho, taco, nacho’s, barbecuesaus, gado gado, foe yong hai, tjap tjoy, tomatensoep, kippensoep,
        groentesoep, filet americain, cup a soup, mosterdsoep, roerbakschotel, filet american, americain,
        borrelnootjes, woksaus`,
    },
  },
  {
    holds: [],
    mayHold: ['onion'],
    names: {
      en: 'coleslaw, potato salad, Greek salad, tuna salad, egg salad',
      nl: `huzarensalade, aardappelsalade, koolsalade, Griekse salade, eiersalade, tonijnsalade, kipsalade`,
    },
  },
  {
    holds: [],
    mayHold: ['milk'],
    names: {
      en: 'mashed potato, mash, creamed spinach, gratin, dauphinoise, chowder',
      nl: 'aardappelpuree, spinazie à la crème, stamppot, gratin, stoemp, zuurkoolschotel',
    },
  },
  { holds: ['apple', 'onion'], mayHold: [], names: { en: 'apple and onion mash', nl: 'hete bliksem' } },
  {
    holds: [],
    mayHold: [],
    names: {
      en: 'omelette, omelet, sashimi, hash brown, americano, jacket potato, courgetti, OJ',
      nl: 'omelet, roerei, spiegelei, eitje, sashimi, rösti, americano, spa',
    },
  },
  {
    holds: ['onion'],
    mayHold: [],
    names: { en: 'onion bhaji', nl: 'patat oorlog, patatje oorlog, patat speciaal, frikandel speciaal' },
  },
];
