/** What the catalogue rests on. A food without a published source cites `general`. */
export const SOURCES = {
  general: { title: 'General knowledge', url: null },
  ADILAC: { title: 'ADILAC, where lactose is found', url: 'https://lactosa.org/adilac/where-is-lactose/' },
  'ALBY-L': {
    title: 'A Little Bit Yummy, label reading',
    url: 'https://www.alittlebityummy.com/ibs-help/how-to-read-food-labels/',
  },
  'ALBY-S': {
    title: 'A Little Bit Yummy, on strawberries',
    url: 'https://alittlebityummy.com/blog/are-strawberries-still-low-fodmap-monash-university-serving-size-update/',
  },
  'ALBY-W': {
    title: 'A Little Bit Yummy, on wheat',
    url: 'https://alittlebityummy.com/blog/can-you-eat-wheat-on-the-low-fodmap-diet/',
  },
  AVO: {
    title: 'IBS Game Changer, on Monash’s avocado retest',
    url: 'https://ibsgamechanger.com/blog/good-news-about-avocado-and-fodmaps',
  },
  'CAT-S': {
    title: 'IBS Free, on soy',
    url: 'http://www.ibsfree.net/news/2014/5/18/fodmaps-and-soy-why-so-confusing',
  },
  CLINIC: {
    title: 'Clinic food list (reprint)',
    url: 'https://bloubergmedispa.co.za/posts/mushrooms-on-low-fodmap-diet',
  },
  CUH: {
    title: 'Cambridge University Hospitals',
    url: 'https://www.cuh.nhs.uk/patient-information/low-fodmap-diet-reducing-fermentable-carbohydrates-in-your-diet',
  },
  FLIFE: { title: 'FODMAP Life, food list', url: 'http://fodmaplife.com/fodmap-foods-to-avoid/' },
  FODSH: {
    title: 'FodShopper, label reading',
    url: 'https://fodshopper.com.au/blogs/low-fodmap-learning/expert-tips-for-reading-low-fodmap-food-labels',
  },
  FODY: {
    title: 'Fody, on lactose',
    url: 'https://fodyfoods.com/blogs/news/dairy-free-vs-lactose-free-on-the-low-fodmap-diet',
  },
  FRUCT: {
    title: 'Food Intolerances, fructan table',
    url: 'https://foodintolerances.org/en/food-dictionary/fructan-and-fructooligosaccharide-content-of-food',
  },
  FSIS: {
    title: 'USDA, natural flavours in meat and poultry',
    url: 'https://www.fsis.usda.gov/es/food-safety/safe-food-handling-and-preparation/food-safety-basics/sabores-naturales-de-carnes-y',
  },
  HL: {
    title: 'Healthylife, on stacking',
    url: 'https://uat.healthylife.com.au/learn/what-is-the-deal-with-fodmap-stacking',
  },
  INOUYE: { title: 'Inouye, label reading', url: 'https://docslib.org/doc/3533265/label-reading' },
  ISOMALT: {
    title: 'Nutrients Review, on isomalt',
    url: 'https://www.nutrientsreview.com/carbs/sugar-alcohol-isomalt.html',
  },
  'KARL-R': {
    title: 'Karlijn’s Kitchen, on reintroduction',
    url: 'https://www.karlijnskitchen.com/en/reintroduction-phase/',
  },
  WHITE: {
    title: 'Melissa White, the low FODMAP approach',
    url: 'https://melissawhitegastro.com.au/articles/the-low-fodmap-approach-to-diet',
  },
  KARL: {
    title: 'Karlijn’s Kitchen, on coconut',
    url: 'https://www.karlijnskitchen.com/en/is-coconut-low-fodmap/',
  },
  KERU: {
    title: 'Kerutabs, products with lactose',
    url: 'https://www.kerutabs.com/faq/which-products-contain-lactose/',
  },
  LOWF: { title: 'lowfodmap.com, food list', url: 'https://www.lowfodmap.com/high-low-fodmap-foods/' },
  MAK: { title: 'Review of polyols, 2016', url: 'https://dx.doi.org/10.1155/2016/5967907' },
  MALT: {
    title: 'Article on barley malt',
    url: 'https://ntro.it.com/is-malt-barley-low-fodmap-navigating-gut-friendly-alternatives',
  },
  MON15: {
    title: 'Monash University, label reading (2015)',
    url: 'http://fodmapmonash.blogspot.com.au/2015/09/label-reading.html',
  },
  MON21: {
    title: 'Monash University, label reading (2021)',
    url: 'https://www.monashfodmap.com/blog/update-label-reading/',
  },
  MONPRO: {
    title: 'Monash University on protein powders (reprint)',
    url: 'https://vedetetv.com/article/protein-powders-and-ibs',
  },
  MONRE: {
    title: 'Monash University, retested foods',
    url: 'https://monashfodmap.com/blog/retested-foods-why-fodmap-content-might-change',
  },
  MUIR09: {
    title: 'Muir and others, 2009',
    url: 'https://datapdf.com/measurement-of-short-chain-carbohydrates-in-common-australia.html',
  },
  MUSH: {
    title: 'Liz McMahon Nutrition, on mushrooms',
    url: 'https://lizmcmahonnutrition.com/are-mushrooms-low-fodmap/',
  },
  OIL: {
    title: 'Olive Wellness Institute: garlic in a low-FODMAP diet',
    url: 'https://olivewellnessinstitute.org/article/garlic-in-low-fodmap/',
  },
  OATS: { title: 'Everyday Nutrition, on oats', url: 'https://everydaynutrition.com.au/?p=989' },
  POLY: { title: 'The Food Fix, on polyols', url: 'https://thefoodfixrd.ca/polyols' },
  'SOS-1': {
    title: 'SOSCuisine, spices and flavours',
    url: 'https://soscuisine.org/blog/spices-flavours-and-a-low-fodmap-diet',
  },
  'SOS-F': {
    title: 'SOSCuisine, FODMAP families',
    url: 'https://www.soscuisine.it/blog/fodmap-families-top-foods/',
  },
  SPELT: {
    title: 'Verspreet and others, 2012',
    url: 'https://datapdf.com/a-simple-and-accurate-method-for-determining-wheat-grain-fru545ba13a2e506e1f58dfad266f61252d84689.html',
  },
  SPOON2: {
    title: 'Spoonful, reading results',
    url: 'https://spoonfuleats.com/support/how-to-interpret-green-yellow-and-red-results/',
  },
  STARCH: {
    title: 'Starch in Food, glucose-fructose syrup',
    url: 'https://starchinfood.eu/ingredient/glucose-fructose-syrup/',
  },
  STOREY: {
    title: 'Storey and others, 2007',
    url: 'https://www.nature.com/ejcn/journal/v61/n3/abs/1602532a.html',
  },
  YAO: { title: 'Yao and others, 2014', url: 'https://pubmed.ncbi.nlm.nih.gov/23909813/' },

  // For low portions. Most figures of the papers and leaflets were read in GUT's notes, and not in the original.
  AUT: { title: 'A study of Austrian flours', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8074121' },
  CHU: {
    title: 'Chumpitazi 2018, on American foods',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6063767',
  },
  CNF: {
    title: 'Canadian Nutrient File',
    url: 'https://food-nutrition.canada.ca/api/canadian-nutrient-file/',
  },
  ESP: {
    title: 'A study of Spanish cereal products',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11178640',
  },
  GLOS: {
    title: 'Gloucestershire Hospitals, diet leaflet',
    url: 'https://www.gloshospitals.nhs.uk/media/documents/FODMAP_dietsheet_for_website.pdf',
  },
  GUT: { title: 'Gut Log’s machine-assisted notes', url: 'https://github.com/jgr3go/fodmaps' },
  LEE: { title: 'Lee 2015, on sorbitol', url: 'https://pl.scribd.com/document/271468738/Sorbitolul' },
  LENS: { title: 'FODMAP Lens, a hobbyist’s list', url: 'https://github.com/M4n0x/fodmap-lens' },
  LIL: { title: 'Liljebo 2020, supplement', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7499970' },
  LIST: { title: 'Public food lists', url: 'https://www.ibsdiets.org/fodmap-diet/fodmap-food-list/' },
  NA: { title: 'North American diet leaflets', url: 'https://cdhf.ca/en/understanding-the-fodmap-diet/' },
  NAT: { title: 'Natale 2025, on prebiotics', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11858256' },
  NETF: {
    title: 'A table of net fructose',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC3471321/table/T1',
  },
  PEJ: { title: 'Pejcz 2024, on grains', url: 'https://www.mdpi.com/1420-3049/29/2/282' },
  SFK: {
    title: 'German lactose tables',
    url: 'http://www.lac-lactosefrei.de/unvertraeglichkeiten-erklaert/lactoseintoleranz/',
  },
  TOR: { title: 'Torbica 2025, on pasta', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11853891' },
  VAR: { title: 'Varney 2017, cut-off values', url: 'https://pubmed.ncbi.nlm.nih.gov/28244665/' },
  WHE: {
    title: 'Whelan 2011, fructans in bread',
    url: 'https://figshare.com/articles/journal_contribution/Fructan_content_of_commonly_consumed_wheat_rye_and_gluten-free_breads/20774788',
  },
} as const satisfies Record<string, { title: string; url: string | null }>;

export type SourceKey = keyof typeof SOURCES;
