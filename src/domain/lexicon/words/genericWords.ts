import type { WordList } from '../wordList';

/** Words that mean wheat unless another source is named with them, as in rice flour. */
export const GENERIC_WORDS: readonly WordList[] = [
  {
    id: 'flour',
    role: 'generic',
    names: { en: 'bran, flour', nl: 'bloem, gries, griesmeel, meel, zemelen' },
  },
  {
    id: 'pasta',
    role: 'generic',
    names: {
      en: `bucatini, cavatappi, farfalle, fettuccine, fettuccini, fusilli, linguine, macaroni, noodle,
        orecchiette, orzo, pappardelle, pasta, penne, rigatoni, rotini, spaghetti, tagliatelle, udon,
        vermicelli`,
      nl: `deegwaren, farfalle, fusilli, linguine, macaroni, mie, noedel, noedels, orzo, pasta, penne,
        spaghetti, tagliatelle, vermicelli`,
    },
  },
  {
    id: 'bakery',
    role: 'generic',
    names: {
      en: `bagel, baguette, biscuit, bread, bread roll, breadcrumb, breading, breadstick, bun, chapati,
        ciabatta, cookie, cracker, crispbread, crouton, crumb, filo, flatbread, focaccia, loaf, matzo, naan,
        panko, pastry, pita, pitta, rusk, toast, tortilla, wafer, wrap`,
      nl: `bagel, bammetje, beschuit, biscuit, bladerdeeg, bolletje, boterham, boterhammen, broden, brood,
        broodje, broodkruim, broodkruimels, ciabatta, cracker, crouton, filodeeg, focaccia, knäckebröd, koek,
        koekje, koekjes, kruim, matze, naan, paneermeel, paneermix, panko, pita, stokbrood, toast, tortilla,
        wrap`,
    },
  },
];
