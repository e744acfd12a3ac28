import type { WordList } from '../wordList';

/**
 * Foods whose name holds a trigger's, and foods that their making leaves low.
 * `relations.ts` says what each clears.
 */
export const LOOK_ALIKES: readonly WordList[] = [
  {
    id: 'look-alike',
    role: 'plain',
    names: {
      en: `acerola cherry, apple wood, apricot kernel, balsamic cream, banana leaf, banana leaves,
        banana pepper, barley grass, bean sprout, beet color, beet juice color, beet juice for color,
        beet red, beetroot red, blackberry leaf, blackberry leaves, blackcurrant, buckwheat groats,
        cacao bean, castor bean, celeriac, celery root, celery seed, cherry pepper, cherry wood, cocoa bean,
        coconut aminos, coconut blossom, coconut nectar, coconut palm sugar, coconut sugar, coffee bean,
        coffee cherry, cream of tartar, cream sherry, custard apple, fine bean, french bean,
        garlic infused extra virgin olive oil, garlic infused oil, garlic infused olive oil,
        garlic infused rapeseed oil, garlic infused sunflower oil, glass noodle, grape seed, grape skin,
        green bean, green leek tops, green onion tops, guar bean, hemp milk, honeybush, honeycomb, honeydew,
        honeysuckle, isomaltulose, jelly bean, leek leaves, macadamia milk, mango butter, mango fat,
        mango kernel, mangosteen, milk thistle, mung bean sprout, mustard bran, oil infused with garlic,
        oil infused with onion, onion infused oil, onion infused olive oil, onion seed, oyster mushroom,
        peanut milk, pineapple, plant cream, plant milk, prickly pear, quinoa milk, redcurrant, rice drink,
        rice milk, runner bean, scallion greens, spearmint, spring onion greens, spring onion tops,
        strawberry leaf, strawberry leaves, string bean, sugar beet, tiger nut milk, tonka bean,
        vanilla bean, water chestnut, watermelon kernel, watermelon seed, wheatgrass`,
      nl: `aardbeiblad, abrikozenpit, abrikozenpitten, acerolakers, ansjovispasta, appelbes, appelbessen,
        appelsien, bananenblad, bietenrood, bonenkruid, boontjes, bosuigroen, braamblad, bramenblad,
        cacaobonen, cacaoboon, chilipasta, druivenpit, druivenpitten, druivenschil, garnalenpasta,
        gerstegras, glasnoedels, goudbloem, goudsbloem, groen van bosui, groen van prei, groene bonen,
        haricots verts, hennepmelk, hibiscusbloem, honingbos, honingmeloen, isomaltulose, jasmijnbloem,
        knolselder, knolselderij, koekkruiden, koffiebonen, koffieboon, kokosbloesem, kokosbloesemsuiker,
        kokossuiker, korenbloem, kruidnagel, lavendelbloem, lindebloem, mangoboter, mangopit, mangopitten,
        mariadistel, met knoflook geïnfuseerde olie, mosterdzemelen, oesterzwam, oesterzwammen,
        olijvenpasta, passiebloem, peperpasta, plantaardige melk, plantaardige room, plantaardige yoghurt,
        preiblad, preigroen, prinsessenbonen, rijstdrink, rijstmelk, rozenbloem, selderijzaad, selderzaad,
        sinaasappel, snijbiet, snijbonen, snijboon, speculaaskruiden, sperziebonen, sperzieboon,
        sterrenkers, suikerbiet, tarwegras, tonkaboon, tuinkers, vanillebonen, vanilleboon, vismeel, vlas,
        vlierbloem, vlierbloesem, wasabipasta, waterkers, watermeloenpitten, wijnsteen, zonnebloem`,
    },
  },
  {
    id: 'starch',
    role: 'plain',
    names: {
      en: 'cornstarch, dextrin, maltodextrin, starch, wheaten cornflour',
      nl: 'dextrine, maltodextrine, zetmeel',
    },
  },
  {
    id: 'glucose',
    role: 'plain',
    names: {
      en: 'dextrose, glucose, glucose syrup, grape sugar, wheat syrup',
      nl: 'dextrose, druivensuiker, glucose, glucosesiroop, glucosestroop, tarwesiroop, tarwestroop',
    },
  },
  {
    id: 'gluten',
    role: 'plain',
    names: { en: 'gluten, seitan', nl: 'gluten, seitan' },
  },
  {
    id: 'protein',
    role: 'plain',
    names: { en: 'hydrolysate, peptide, protein', nl: 'eiwei, eiwit, eiwitten, hydrolysaat, proteïne' },
  },
  {
    id: 'oil',
    role: 'plain',
    names: {
      en: 'fat, oil, olein, shortening, stearin',
      nl: 'olie, oliën, vet, vetstof, vetstoffen, vetten',
    },
  },
  {
    id: 'lecithin',
    role: 'plain',
    names: { en: 'lecithin', nl: 'lecithine' },
  },
  {
    id: 'vinegar',
    role: 'plain',
    names: { en: 'balsamic, cider vinegar, vinegar', nl: 'aceto, azijn, balsamico, ciderazijn, natuurazijn' },
  },
  {
    id: 'spirit',
    role: 'plain',
    names: {
      en: `alcohol, brandy, calvados, cognac, ethanol, gin, kirsch, liqueur, rum, spirit, tequila, vodka,
        whiskey, whisky`,
      nl: 'alcohol, brandewijn, cognac, ethanol, jenever, likeur, rum, whisky, wodka',
    },
  },
  {
    id: 'pectin',
    role: 'plain',
    names: { en: 'pectin', nl: 'pectine' },
  },
  {
    id: 'butter',
    role: 'plain',
    names: {
      en: 'butter, butterfat, butteroil, ghee, milkfat, sweet cream butter',
      nl: 'boter, boterconcentraat, boterolie, botervet, ghee, melkvet, melkvetten, roomboter',
    },
  },
  {
    id: 'cheese',
    role: 'plain',
    names: {
      en: `asiago, brie, camembert, cheddar, cheese, cheshire, colby, comté, cotija, edam, emmental,
        emmenthal, feta, fontina, gloucester, gorgonzola, gouda, grana, gruyère, halloumi, havarti, jack,
        leicester, manchego, monterey jack, mozzarella, muenster, padano, parmesan, parmigiano, pecorino,
        provolone, raclette, regato, reggiano, romano, roquefort, stilton, wensleydale`,
      nl: `blauwader, brie, camembert, cheddar, edammer, emmental, emmentaler, feta, gorgonzola, goudse,
        grana, gruyère, kaas, kazen, maasdammer, mozzarella, padano, parmezaan, parmezaanse, parmigiano,
        pecorino, raclette, reggiano`,
    },
  },
  {
    id: 'casein',
    role: 'plain',
    names: {
      en: 'casein, caseinate, lactoferrin, milk calcium, milk mineral',
      nl: 'caseïnaat, caseïnaten, caseïne, melkmineralen, melkzouten',
    },
  },
  {
    id: 'whey-isolate',
    role: 'plain',
    names: { en: 'whey isolate, whey protein isolate', nl: 'wei-eiwitisolaat, weiproteïne-isolaat' },
  },
  {
    id: 'culture',
    role: 'plain',
    names: {
      en: `acidophilus, animalis, aspergillus, bacillus, bacteria, bacterium, bifidobacterium, bifidus,
        bulgaricus, candidum, casei, coagulans, culture, delbrueckii, ferment, koji, lactic acid bacteria,
        lactis, lactobacillus, lactococcus, leuconostoc, microorganism, mold, mould, oryzae, paracasei,
        penicillium, plantarum, probiotic, reuteri, rhamnosus, roqueforti, saccharomyces, starter,
        streptococcus, subsp, thermophilus`,
      nl: `acidophilus, bacteriën, bifidobacterium, bifidus, bulgaricus, casei, culturen, cultuur,
        ferment, fermenten, lactis, lactobacillus, melkzuurbacteriën, melkzuurfermenten, penicillium,
        schimmel, startcultuur, starter, streptococcus, thermophilus, zuursel`,
    },
  },
  {
    id: 'rennet',
    role: 'plain',
    names: {
      en: 'cheese culture, chymosin, coagulant, rennet',
      nl: 'coagulant, kaasstremsel, leb, lebferment, stremmiddel, stremmingsmiddel, stremsel',
    },
  },
  {
    id: 'enzyme',
    role: 'plain',
    names: {
      en: `amylase, bromelain, cellulase, enzyme, galactosidase, glucanase, hemicellulase, invertase,
        lipase, lysozyme, papain, pectinase, peptidase, phytase, protease, transglutaminase, xylanase`,
      nl: 'amylase, enzym, enzymen, invertase, lysozym',
    },
  },
  {
    id: 'lactase',
    role: 'plain',
    names: { en: 'lactase', nl: 'lactase' },
  },
  {
    id: 'soy-sauce',
    role: 'plain',
    names: { en: 'miso, shoyu, soy sauce, soya sauce, tamari', nl: 'ketjap, miso, shoyu, sojasaus, tamari' },
  },
  {
    id: 'tofu',
    role: 'plain',
    names: { en: 'bean curd, tempeh, tofu', nl: 'tahoe, tempé, tempeh, tofu' },
  },
  {
    id: 'yeast',
    role: 'plain',
    names: { en: 'torula, yeast', nl: 'bakkersgist, gist' },
  },
  {
    id: 'yeast-extract',
    role: 'plain',
    names: { en: 'yeast extract', nl: 'gistextract' },
  },
  {
    id: 'sugar',
    role: 'plain',
    names: {
      en: `cane juice, caster, corn syrup, demerara, fondant, galactose, golden syrup, jaggery, maltose,
        mannose, maple, muscovado, panela, rice syrup, saccharose, sucrose, sugar, trehalose, turbinado`,
      nl: `ahorn, basterdsuiker, bloemsuiker, djawa, esdoorn, fondant, galactose, gula, invertsuiker, kandij,
        maïsstroop, maltose, oerzoet, rijststroop, saccharose, sacharose, sucrose, suiker`,
    },
  },
];
