import { dishes, type MealWordList } from './mealWord';

export const SOUPS_AND_STEWS: readonly MealWordList[] = [
  ...dishes('soup', [
    [
      { onion: 88, lactose: 15, mannitol: 15, wheat: 15 },
      `soup, soupe, soep, potage, broth, bouillon, consommé, velouté, maaltijdsoep, gazpacho, salmorejo, 🍲,
      ajo blanco, caldo, chorba, mercimek, avgolemono, brodo, zuppa, sopa, rasam`,
    ],
    [{ onion: 90, wheat: 55, lactose: 40 }, 'cup a soup, instant soup, Royco, drinkbouillon'],
    [
      { onion: 90, lactose: 75, fatty: 40, wheat: 35 },
      'chowder, bisque, cullen skink, crèmesoep, mosterdsoep',
    ],
    [{ onion: 98, lactose: 70 }, 'vichyssoise'],
    [{ onion: 97, GOS: 98, otherFructans: 90, mannitol: 45, fatty: 35 }, 'pea soup, erwtensoep, snert'],
    [
      { onion: 96, GOS: 80, wheat: 65, mannitol: 50, otherFructans: 60 },
      'minestrone, ribollita, harira, pasta e fagioli, scotch broth',
    ],
    [{ onion: 93, mannitol: 45, wheat: 35 }, 'vegetable soup, groentesoep, cock a leekie, cawl'],
    [{ onion: 95, otherFructans: 95, GOS: 80 }, 'borscht, borsjt'],
    [{ onion: 92, spicy: 70, mannitol: 35 }, 'tom yum, tom yam, tom kha, tom kha kai, laksa, mulligatawny'],
    [{ onion: 95, spicy: 25 }, 'soto, saoto, soto ajam, bouillabaisse, gumbo, pozole'],
    [{ onion: 60, GOS: 20 }, 'miso soup, misosoep'],
  ]),
  ...dishes('meal', [
    [
      { onion: 93, wheat: 30, mannitol: 25, fatty: 25 },
      `stew, casserole, hotpot, pot roast, scouse, stoofpot, stoofschotel, stoofpotje, stoverij, stoofvlees,
      stoofkarbonade, carbonnade, zuurvlees, zoervleis, goulash, goelasj, stifado, osso buco, daube,
      navarin, cacciatore, jachtschotel, hutsepot, pot au feu, kleftiko, stobá, adobo, sudderpot, potjie,
      kalops, bigos, paprikash, pörkölt, birria, ropa vieja, cocido, tafelspitz, hazenpeper, wildstoof,
      güveç, khoresh, maafe, coddle`,
    ],
    [{ onion: 99, wheat: 35, fatty: 25 }, 'hachee, hutspot, peen en ui, wortelstamppot'],
    [{ onion: 75, fatty: 35 }, 'draadjesvlees, suddervlees, sudderlap, klapstuk, sucadelap, riblap, brisket'],
    [
      { onion: 96, mannitol: 75, wheat: 35, fatty: 35 },
      'bourguignon, bourguignonne, boeuf, coq au vin, chasseur, marengo',
    ],
    [{ onion: 92, mannitol: 75, lactose: 65, fatty: 55, wheat: 35 }, 'stroganoff, blanquette, fricassee'],
    [{ onion: 96, lactose: 70, mannitol: 50, fatty: 45 }, 'waterzooi'],
    [
      { onion: 85, wheat: 92, mannitol: 70, lactose: 60, fatty: 65 },
      'vol-au-vent, vidé, videe, koninginnenhapje, koninginnehapje, pasteitje, ragout',
    ],
    [{ onion: 96, sorbitol: 30, otherFructans: 25, GOS: 30, spicy: 25 }, 'tagine, tajine, bobotie'],
    [{ onion: 96, GOS: 95, otherFructans: 90, fatty: 50 }, 'cassoulet, feijoada, fabada, bonenschotel'],
    [
      { onion: 97, GOS: 88, otherFructans: 80, spicy: 65 },
      `chili con carne, chilli con carne, chili sin carne, chilli sin carne, con carne, sin carne, bean chilli,
      bean chili, veggie chilli, veggie chili, beef chilli, beef chili, turkey chilli, turkey chili`,
    ],
    [{ onion: 85, GOS: 40, otherFructans: 35, spicy: 78 }, 'chili, chilli'],
    [{ onion: 96 }, 'ratatouille, caponata, pisto, peperonata, piperade, imam bayildi, briam, lecsó'],
    [{ onion: 95, spicy: 35 }, 'shakshuka, shakshouka, sjaksjoeka, menemen, huevos rancheros'],
    [
      { onion: 95, spicy: 68, fatty: 30 },
      `curry, currie, balti, bhuna, dopiaza, rogan josh, karahi, pathia, keema, saag, aloo, massaman,
      panang, masala, tandoori, tikka, thali, gulai, kerrieschotel, kip kerrie, 🍛, kadai, kuku, rezala,
      xacuti, chettinad, moilee`,
    ],
    [
      { onion: 97, spicy: 96, fatty: 30 },
      'vindaloo, jalfrezi, phaal, green curry, red curry, groene curry, rode curry',
    ],
    [
      { onion: 97, lactose: 68, fatty: 65, spicy: 50 },
      'tikka masala, butter chicken, makhani, paneer, palak paneer',
    ],
    [{ onion: 97, lactose: 68, fatty: 70, spicy: 20, GOS: 30 }, 'korma, pasanda'],
    [
      { onion: 95, GOS: 98, spicy: 50 },
      'dal, dahl, dhal, daal, tarka, dhansak, chana masala, chole, rajma, sambar, mujadara',
    ],
    [{ onion: 92, spicy: 60, mannitol: 92 }, 'aloo gobi, gobi'],
    [
      { onion: 97, spicy: 70, fatty: 45 },
      `rendang, rijsttafel, sambal goreng, smoor, semur, sajoer, sayur, lodeh, ajam, ayam, daging,
      babi ketjap, opor, telor, oerap, rames, moksi, pom, bakkeljauw, boemboe, bumbu, pangang, rica rica,
      pepes, asem, tumis, toemis, tahu, sambal telor, petjil, besengek, serundeng`,
    ],
    [{ onion: 96, wheat: 92, GOS: 55, spicy: 60, fatty: 55 }, 'roti, bara'],
  ]),
];
