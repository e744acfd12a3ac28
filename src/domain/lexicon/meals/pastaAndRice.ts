import { dishes, ingredients, words, type MealWordList } from './mealWord';

export const PASTA_AND_RICE: readonly MealWordList[] = [
  ...ingredients('pasta', [
    [
      { wheat: 100, onion: 62 },
      `@pasta, spirelli, spirali, conchiglie, casarecce, paccheri, trofie, capellini, ziti, elleboogjes,
      spag, spaghet, spätzle, fregola`,
    ],
    [{ wheat: 100, onion: 4 }, 'plain pasta, kale pasta, buttered pasta'],
    [{ wheat: 100, onion: 55 }, 'couscous, parelcouscous, bulgur, bulghur, freekeh, parelgort, pearl barley'],
  ]),
  ...dishes('pasta', [
    [
      { onion: 96, wheat: 82, mannitol: 30, fatty: 30 },
      'bolognese, bolognaise, bolo, ragù, amatriciana, alla norma',
    ],
    [{ onion: 97, wheat: 98, mannitol: 30, fatty: 30 }, 'spag bol, spag bog'],
    [
      { onion: 92, wheat: 78 },
      `marinara, pomodoro, napolitana, napoletana, puttanesca, vongole, primavera, vodka pasta, vodka sauce,
      alla vodka, gricia, alla genovese, pasta e ceci`,
    ],
    [{ onion: 98, wheat: 92, spicy: 70 }, 'arrabbiata, aglio e olio, aglio olio'],
    [{ onion: 58, wheat: 92, lactose: 50, fatty: 80 }, 'carbonara'],
    [{ onion: 65, wheat: 92, lactose: 85, fatty: 85 }, 'alfredo'],
    [{ onion: 8, wheat: 96, fatty: 55 }, 'cacio e pepe'],
    [{ onion: 93, wheat: 97, lactose: 78, fatty: 65 }, 'lasagne, lasagna, cannelloni'],
    [
      { onion: 25, wheat: 98, lactose: 93, fatty: 78 },
      'mac and cheese, macaroni cheese, macaroni and cheese, mac cheese',
    ],
    [{ onion: 65, wheat: 97, lactose: 35 }, 'ravioli, tortellini, tortelloni, spaghetti hoops, pierogi, 🍝'],
    [{ onion: 60, wheat: 88 }, 'gnocchi'],
  ]),
  ...ingredients('noodles', [
    [{ wheat: 100, onion: 70, spicy: 20 }, 'noodle, noedel, mie, udon, egg noodle, eiermie'],
    [
      { onion: 65, spicy: 20 },
      'rice noodle, rice vermicelli, glass noodle, mihoen, bihun, rijstnoedel, glasnoedel, shirataki',
    ],
    [{ wheat: 65, onion: 65 }, 'soba, soba noodle, sobanoedel'],
  ]),
  ...dishes('noodles', [
    [
      { onion: 93, wheat: 96, fatty: 40, spicy: 30 },
      `bami, bami goreng, mie goreng, chow mein, lo mein, tjauw min, yakisoba, yaki udon, ramen, Pot Noodle,
      Super Noodles, instant noodle, Indomie, Yum Yum, Wagamama, 🍜`,
    ],
    [{ onion: 92, spicy: 40 }, 'pad thai, pad see ew, pad krapow, pho, japchae, bun cha'],
    [
      { onion: 90, wheat: 93, fatty: 35 },
      'dumpling, gyoza, dim sum, wonton, wantan, pangsit, bao, bapao, momo, siu mai, manti, 🥟',
    ],
  ]),
  ...words('ingredient', { kind: 'rice', replaces: ['wheat', 'lactose'] }, [
    [{ onion: 12 }, 'rice, rijst, basmati, pandanrijst, zilvervliesrijst, jasmijnrijst, lontong, 🍚'],
    [{ onion: 35 }, 'quinoa, polenta, millet, gierst'],
    [{ onion: 5 }, 'buckwheat, boekweit, teff, konjac, cassava, cassave, plain rice'],
  ]),
  ...dishes('rice', [
    [
      { onion: 96, spicy: 45, fatty: 40 },
      'nasi, nasi goreng, goreng, biryani, jambalaya, jollof, bibimbap, nasi kuning',
    ],
    [{ onion: 88, fatty: 50, GOS: 35 }, 'fried rice, egg fried rice, gebakken rijst'],
    [{ onion: 94, lactose: 25, fatty: 40 }, 'risotto, orzotto'],
    [{ onion: 95, GOS: 45 }, 'paella, kedgeree, arroz'],
    [
      { onion: 85 },
      `pilau, pilaf, pilav, pulao, plov, donburi, dolma, congee, coconut rice, saffron rice, yellow rice,
      gele rijst, kokosrijst, savoury rice, dirty rice, rice and peas, maqluba, sarma`,
    ],
    [{ onion: 55, GOS: 55, otherFructans: 45, sorbitol: 30, fructose: 35 }, 'poke, poké bowl'],
    [{ onion: 16, wheat: 15, sorbitol: 20 }, 'sushi, maki, nigiri, onigiri, California roll, 🍣, 🍱, 🍙'],
  ]),
];
