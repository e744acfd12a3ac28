import type { DishRecipe } from '../dish';

export const SAVOURY_DISHES: readonly DishRecipe[] = [
  {
    holds: ['wheat'],
    names: {
      en: `pizza, calzone, ravioli, tortellini, dumpling, gyoza, dim sum, ramen, chow mein, lo mein,
        spring roll, egg roll, samosa, empanada, pasty, sausage roll, stuffing, quesadilla, fajita,
        enchilada, wonton, bao, croquette, quiche, pot pie, schnitzel, nugget, fish finger, fish stick,
        fish and chips, fried chicken, tempura, gnocchi, calamari, scotch egg, breaded, battered,
        fish n chips, katsu, burger, hamburger, cheeseburger, hot dog, big mac, whopper, tabbouleh`,
      nl: `pizza, calzone, ravioli, tortellini, dumpling, gyoza, ramen, loempia, samosa, empanada,
        saucijzenbroodje, worstenbroodje, frikandelbroodje, quesadilla, fajita, enchilada, flammkuchen,
        saucijs, saucijsje, pide, kroket, kroketten, bitterbal, bitterballen, ragout, quiche,
        hartige taart, pasteitje, vol-au-vent, schnitzel, nugget, visstick, kibbeling, lekkerbekje,
        tempura, gnocchi, cordon bleu, gepaneerd, gepaneerde, kipkrokant, kipcorn, burger, hamburger,
        cheeseburger, hotdog, kipburger, tabouleh, taboulé`,
    },
  },
  {
    holds: ['wheat', 'onion', 'garlic'],
    names: {
      en: 'kebab, doner, shawarma, gyro, lahmacun, spag bol',
      nl: 'döner, kebab, bami, bami goreng, bamischijf, lahmacun, Turkse pizza',
    },
  },
  {
    holds: ['wheat', 'onion'],
    names: { en: 'lasagne, lasagna, cannelloni', nl: 'lasagne, lasagna, cannelloni' },
  },
  {
    holds: ['wheat', 'milk'],
    names: {
      en: `mac and cheese, macaroni cheese, béchamel, white sauce, cheese sauce, mac n cheese,
        toad in the hole`,
      nl: 'bechamel, bechamelsaus, kaassaus, kaassoufflé',
    },
  },
  {
    holds: [],
    names: {
      en: `meatball, meatloaf, fishcake, bangers, chipolata, carbonara, alfredo, full English, satay,
        pumpkin soup, kofta, laksa, tom yum, teriyaki, pad thai, pho, taco, nachos, barbecue sauce,
        BBQ sauce, hoisin, tomato soup, chicken soup, vegetable soup, stir fry, cup a soup,
        Chinese takeaway, Indian takeaway, coleslaw, potato salad, Greek salad, tuna salad, egg salad,
        mashed potato, mash, creamed spinach, gratin, dauphinoise, chowder, omelette, omelet, sashimi,
        hash brown, americano, jacket potato, courgetti, OJ`,
      nl: `gehaktbal, gehaktballen, balletjes, gehaktbrood, frikandel, slavink, boomstammetje,
        blinde vink, carbonara, Engels ontbijt, saté, satésaus, pompoensoep, paprikachips, köfte,
        laksa, tom kha, pindasaus, teriyaki, pad thai, pho, taco, nacho’s, barbecuesaus, gado gado,
        foe yong hai, tjap tjoy, tomatensoep, kippensoep, groentesoep, filet americain, cup a soup,
        mosterdsoep, roerbakschotel, filet american, americain, borrelnootjes, woksaus, huzarensalade,
        aardappelsalade, koolsalade, Griekse salade, eiersalade, tonijnsalade, kipsalade,
        aardappelpuree, spinazie à la crème, stamppot, gratin, stoemp, zuurkoolschotel, omelet, roerei,
        spiegelei, eitje, sashimi, rösti, americano, spa`,
    },
  },
  {
    holds: ['wheat', 'garlic'],
    names: { en: 'bruschetta, aglio e olio, Caesar salad', nl: 'bruschetta, aglio e olio, caesarsalade' },
  },
  {
    holds: ['onion', 'garlic'],
    names: {
      en: `bolognese, ragù, marinara, arrabbiata, ratatouille, shakshuka, gazpacho, paella, jambalaya,
        biryani, rendang, madras, vindaloo, jalfrezi, rogan josh, balti, tagine, fried rice,
        nasi goreng, chicken curry, beef curry, lamb curry, vegetable curry, green curry, red curry,
        thai curry, curry paste, curry sauce, tikka, tandoori, soffritto, sofrito, tikka masala, korma,
        butter chicken, moussaka, stroganoff`,
      nl: `bolognese, bolognesesaus, pastasaus, arrabbiata, ratatouille, shakshuka, gazpacho, paella,
        biryani, rendang, tajine, nasi, nasi goreng, shoarma, gyros, kapsalon, babi pangang, roti,
        soto, rijsttafel, kipcurry, kip kerrie, kip siam, groene curry, rode curry, gele curry,
        currypasta, currysaus, kerriesaus, boemboe, tandoori, ajam, tikka masala, korma,
        butter chicken, moussaka, stroganoff`,
    },
  },
  {
    holds: ['onion'],
    names: {
      en: `risotto, goulash, cottage pie, shepherd’s pie, pilaf, pilau, bhaji, pico de gallo, hotpot,
        onion bhaji`,
      nl: `risotto, goulash, hachee, hutspot, stoofvlees, zuurvlees, pilav, jachtschotel, waterzooi,
        stoverij, patat oorlog, patatje oorlog, patat speciaal, frikandel speciaal`,
    },
  },
  {
    holds: ['beans', 'onion', 'garlic'],
    names: {
      en: 'chili con carne, chilli con carne, chili sin carne, minestrone',
      nl: 'chili con carne, chili sin carne, minestrone',
    },
  },
  { holds: ['beans', 'wheat'], names: { en: 'burrito', nl: 'burrito' } },
  { holds: ['chickpea', 'onion', 'garlic'], names: { en: 'falafel, chana masala', nl: 'falafel' } },
  {
    holds: ['split-pea', 'onion', 'leek'],
    names: { en: 'pea soup, split pea soup', nl: 'erwtensoep, snert' },
  },
  {
    holds: ['garlic'],
    names: {
      en: 'aioli, tapenade, chimichurri, kimchi, sriracha, sweet chilli sauce, gochujang, pesto',
      nl: 'aioli, tapenade, chimichurri, kimchi, sriracha, kruidenboter, chilisaus, pesto',
    },
  },
  { holds: ['garlic', 'yoghurt'], names: { en: 'tzatziki', nl: 'tzatziki' } },
  { holds: ['avocado'], names: { en: 'guacamole', nl: 'guacamole' } },
  { holds: ['apple', 'onion'], names: { en: 'apple and onion mash', nl: 'hete bliksem' } },
];
