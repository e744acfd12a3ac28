import { dishes, ingredients, type MealWordList } from './mealWord';

/** Baking and puddings. The onion of a tart or a pancake counts only beside something savoury. */
export const SWEETS: readonly MealWordList[] = [
  ...dishes('cake', [
    [
      { wheat: 93, lactose: 35, fatty: 55, onion: 35 },
      `cake, cupcake, muffin, sponge, gateau, bundt, drizzle, loaf, scone, madeleine, Battenberg, Mr Kipling, millefeuille, Swiss roll,
      red velvet, Victoria sponge, gebak, tulband, cakeje, kek, petit four, 🍰, 🎂, 🧁`,
    ],
    [
      { wheat: 94, lactose: 35, fatty: 62, onion: 90 },
      'tart, tartlet, tarte, tatin, galette, pastry, pastries, strudel, apfelstrudel, turnover, taart, vlaai, flap, crumble, cobbler',
    ],
    [
      { wheat: 94, lactose: 25, fatty: 55 },
      `carrot cake, pumpkin pie, courgette cake, coffee cake, banana bread, brownie, blondie, rocky road,
      tiffin, worteltaart, worteltjestaart, wortelcake, bananenbrood, boterkoek, arretjescake, spekkoek,
      suikerbrood, cornbread, maïsbrood, key lime pie, pecan pie, lemon pie, millionaire’s shortbread,
      caramel slice, ginger cake, Dundee cake, kokoskoek, roze koek, mergpijp, schuimtaart`,
    ],
    [
      { wheat: 95, lactose: 15, fatty: 35, onion: 25 },
      `biscuit, bickie, cookie, shortbread, digestive, Hobnob, Oreo, Rich Tea, bourbon biscuit, custard cream,
      Jaffa Cake, Jammie Dodger, gingerbread, biscotti, cantuccini, wafer, koek, koekje, speculaas, speculoos,
      Biscoff, Lotus, kruidnoot, kruidnoten, pepernoot, stroopwafel, stroopkoek, sprits, krakeling, bokkenpoot, eierkoek,
      kletskop, Bastogne, mariakaakje, kaakje, café noir, jodenkoek, lange vinger, Prince, 🍪`,
    ],
    [
      { wheat: 97, fructose: 55 },
      'ontbijtkoek, peperkoek, kruidkoek, taaitaai, Snelle Jelle, Peijnenburg, parkin',
    ],
    [
      { wheat: 97, lactose: 40, fatty: 85 },
      `doughnut, donut, churros, Danish, pain au chocolat, cinnamon roll, cinnamon bun, Chelsea bun, oliebol,
      smoutebol, Berlinerbol, koffiekoek, koffiebroodje, chocoladebroodje, chocoladekoek, kaneelbroodje, bolus, 🍩`,
    ],
    [
      { wheat: 96, lactose: 85, fatty: 75 },
      `éclair, profiterole, custard tart, pastel de nata, banoffee, trifle, cream tea, afternoon tea, high tea,
      tompouce, tompoes, soes, soesje, moorkop, Bossche bol, puddingbroodje, rijsttaart, mattentaart`,
    ],
    [{ wheat: 85, lactose: 85, fatty: 82 }, 'cheesecake, kwarktaart, monchou, monchoutaart, bavarois'],
    [{ wheat: 92, lactose: 75, fatty: 78, coffee: 60, alcohol: 15 }, 'tiramisu'],
    [
      { wheat: 92, GOS: 45, fatty: 70 },
      'frangipane, Bakewell, baklava, gevulde koek, banketstaaf, amandelbroodje, gevulde speculaas',
    ],
    [
      { wheat: 95, otherFructans: 95, fatty: 55 },
      `fruit cake, mince pie, Christmas cake, Christmas pudding, Eccles cake, Welsh cake, spotted dick,
      panettone, stollen, kerststol, paasstol`,
    ],
    [
      { wheat: 95, lactose: 80, fatty: 70, otherFructans: 70 },
      'sticky toffee, bread and butter pudding, broodpudding',
    ],
    [{ wheat: 20, GOS: 45, fructose: 25, fatty: 60 }, 'flapjack'],
    [
      { wheat: 94, lactose: 85, fatty: 35, onion: 30 },
      `pancake, crêpe, French toast, eggy bread, drop scone, blini, clafoutis, pannenkoek, pannekoek,
      poffertje, flensje, wentelteefje, verloren brood, 🥞`,
    ],
    [{ wheat: 95, lactose: 55, fatty: 55, onion: 30 }, 'waffle, wafel, Luikse wafel, Brusselse wafel, 🧇'],
    [{ GOS: 30 }, 'meringue, macaron, macaroon, amaretti, schuimpje, kokosmakroon, bitterkoekje'],
  ]),
  ...dishes('sweet', [
    [
      { lactose: 85, fatty: 45 },
      `panna cotta, crème brûlée, crème caramel, flan, rice pudding, Angel Delight, posset, fool, syllabub,
      chocolate mousse, Eton mess, rijstpap, rijstepap, chocolademousse, chocomousse, Danette, Danoontje, 🍮`,
    ],
    [{ lactose: 68, wheat: 40, fatty: 35 }, 'pudding, pud, dessert, afters, toetje, nagerecht, toe'],
    [{ lactose: 50, fatty: 45, onion: 35 }, 'mousse, soufflé, parfait, pavlova'],
    [{ lactose: 30 }, 'chia pudding'],
    [
      { lactose: 58, fatty: 45 },
      'chocolate, choc, chocolade, chocola, chocolaatje, chocolate chip, ganache, bar, reep, 🍫',
    ],
    [
      { lactose: 8, fatty: 40 },
      'dark chocolate, pure chocolade, pure chocola, chocolade puur, zwarte chocolade',
    ],
    [
      { lactose: 85, fatty: 50 },
      `@milk-chocolate, bonbon, praline, truffles, fudge, Dairy Milk, Cadbury, Galaxy, Milka, Tony’s, Lindt, Chocolonely, Thorntons, After Eight,
      Côte d’Or, Toblerone, Snickers, Mars, Bounty, Milky Way, M&M, Smarties, Kinder, Twirl, Wispa, Crunchie,
      Freddo, Celebrations, Merci, Easter egg, Creme Egg, paaseitje, paasei, chocoladeletter`,
    ],
    [{ lactose: 85, wheat: 80, fatty: 55 }, 'Twix, KitKat, Maltesers, Bueno, Ferrero Rocher, Penguin, Leo'],
    [
      { fructose: 30, sorbitol: 12 },
      `sweets, sweetie, candy, Haribo, wine gum, gummy, jelly bean, jelly babies, Skittles, marshmallow,
      nougat, Turkish delight, lolly, lollipop, snoep, spekkie, zuurtje, noga, Mentos, cuberdon, 🍬, 🍭,
      Maoam, Starburst, Fruittella, Chewits, Percy Pig, Werther’s, Red Band, tumtum`,
    ],
    [{ wheat: 40, sorbitol: 15 }, 'liquorice, licorice, drop'],
    [
      { sorbitol: 88, mannitol: 40 },
      `gum, chewing gum, sugar free gum, sugar free sweets, sugar free mints, kauwgom, kauwgum, sjiek,
      suikervrije kauwgom, suikervrij snoep, suikervrije drop, Sportlife, Freedent, Stimorol, Smint, Fisherman’s Friend`,
    ],
    [{ sorbitol: 35 }, 'mints, Polo, Tic Tac, pepermuntje, keelpastille'],
  ]),
  ...dishes('iceCream', [
    [
      { lactose: 85, fatty: 45 },
      `ijs, ijsje, ijsco, sundae, Magnum, Cornetto, Ben & Jerry’s, Häagen-Dazs, McFlurry, Mr Whippy, semifreddo,
      frozen yoghurt, froyo, dame blanche, crème glace, bolletje ijs, hoorntje, 🍦, 🍨`,
    ],
    [
      { fructose: 35, sorbitol: 20 },
      'sorbet, sorbetijs, ice lolly, popsicle, granita, waterijs, raketje, Calippo, 🍧',
    ],
  ]),
  ...ingredients('iceCream', [[{ fatty: 45 }, '@ice-cream']]),
];
