import { dishes, type FoodEntry } from '../food';

export const PASTA_AND_RICE: readonly FoodEntry[] = [
  ...dishes('pasta', [
    {
      id: 'bolognese',
      en: 'bolognese, bolognaise, ragù, amatriciana, alla norma',
      nl: 'bolo',
      holds: { 'onion-garlic': 96, wheat: 82, mannitol: 30, fatty: 30 },
    },
    {
      id: 'spag-bol',
      en: 'spag bol, spag bog',
      holds: { 'onion-garlic': 97, wheat: 98, mannitol: 30, fatty: 30 },
    },
    {
      id: 'marinara',
      en: `marinara, pomodoro, napolitana, napoletana, puttanesca, vongole, primavera, vodka sauce,
        alla vodka, gricia, alla genovese, pasta e ceci`,
      holds: { 'onion-garlic': 92, wheat: 78 },
    },
    {
      id: 'arrabbiata',
      en: 'arrabbiata, aglio e olio, aglio olio',
      holds: { 'onion-garlic': 98, wheat: 92, spicy: 70 },
    },
    { id: 'carbonara', en: 'carbonara', holds: { 'onion-garlic': 58, wheat: 92, lactose: 50, fatty: 80 } },
    { id: 'alfredo', en: 'alfredo', holds: { 'onion-garlic': 65, wheat: 92, lactose: 85, fatty: 85 } },
    { id: 'cacio-e-pepe', en: 'cacio e pepe', holds: { 'onion-garlic': 8, wheat: 96, fatty: 55 } },
    {
      id: 'lasagne',
      en: 'lasagne, lasagna, cannelloni, manicotti, tetrazzini',
      holds: { 'onion-garlic': 93, wheat: 97, lactose: 78, fatty: 65 },
    },
    {
      id: 'mac-and-cheese',
      en: 'mac and cheese, macaroni cheese, macaroni and cheese, mac cheese',
      variants: 'mac n cheese',
      holds: { 'onion-garlic': 25, wheat: 98, lactose: 93, fatty: 78 },
    },
    {
      id: 'ravioli',
      en: 'ravioli, tortellini, tortelloni, spaghetti hoops, pierogi',
      variants: '🍝',
      holds: { 'onion-garlic': 65, wheat: 97, lactose: 35 },
    },
    { id: 'gnocchi', en: 'gnocchi', holds: { 'onion-garlic': 60, wheat: 88 } },
  ]),
  ...dishes('rice', [
    {
      id: 'nasi-goreng',
      en: 'nasi goreng, biryani, jambalaya, jollof, bibimbap',
      nl: 'nasi, goreng, nasi kuning',
      holds: { 'onion-garlic': 96, spicy: 45, fatty: 40 },
    },
    {
      id: 'fried-rice',
      en: 'fried rice, egg fried rice',
      nl: 'gebakken rijst',
      holds: { 'onion-garlic': 88, fatty: 50, GOS: 35 },
    },
    { id: 'risotto', en: 'risotto, orzotto', holds: { 'onion-garlic': 94, lactose: 25, fatty: 40 } },
    { id: 'paella', en: 'paella, kedgeree, arroz', holds: { 'onion-garlic': 95, GOS: 45 } },
    {
      id: 'pilau',
      en: `pilau, pilaf, pulao, plov, donburi, dolma, congee, saffron rice, yellow rice, savoury rice,
        dirty rice, maqluba, sarma`,
      nl: 'pilav, gele rijst',
      holds: { 'onion-garlic': 85 },
    },
    {
      id: 'poke',
      en: 'poke, poké bowl',
      holds: { 'onion-garlic': 55, GOS: 55, 'other-fructans': 45, sorbitol: 30, fructose: 35 },
    },
    {
      id: 'sushi',
      en: 'sushi, maki, nigiri, onigiri, California roll',
      variants: '🍣, 🍱, 🍙',
      holds: { 'onion-garlic': 16, wheat: 15, sorbitol: 20 },
      isBought: true,
    },
  ]),
  ...dishes('noodles', [
    {
      id: 'fried-noodles',
      en: `chow mein, lo mein, yakisoba, yaki udon, ramen, Pot Noodle, Super Noodles, instant noodle,
        Indomie, Yum Yum, Wagamama`,
      nl: 'bami, bami goreng, mie goreng, tjauw min',
      variants: '🍜',
      holds: { 'onion-garlic': 93, wheat: 96, fatty: 40, spicy: 30 },
    },
    {
      id: 'pad-thai',
      en: 'pad thai, pad see ew, pad krapow, pho, japchae, bun cha',
      holds: { 'onion-garlic': 92, spicy: 40 },
    },
    {
      id: 'dumpling',
      en: 'gyoza, dim sum, wonton, wantan, bao, momo, siu mai, manti',
      nl: 'pangsit, bapao',
      variants: '🥟',
      holds: { 'onion-garlic': 90, wheat: 93, fatty: 35 },
      isBought: true,
    },
    {
      id: 'plain-dumpling',
      en: 'dumpling',
      holds: { 'onion-garlic': 80, wheat: 93, lactose: 30, fatty: 35 },
      taste: 'either',
    },
  ]),
];
