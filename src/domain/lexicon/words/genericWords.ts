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
      en: `bucatini, capellini, casarecce, cavatappi, conchiglie, ditalini, farfalle, fettuccine,
        fettuccini, fusilli, gemelli, lasagna sheet, lasagne sheet, linguine, macaroni, noodle, orecchiette,
        orzo, paccheri, pappardelle, pasta, penne, rigatoni, risoni, rotini, soba, spaghetti, spätzle,
        tagliatelle, tagliolini, tortiglioni, trofie, udon, vermicelli, ziti`,
      nl: `conchiglie, deegwaren, elleboogjes, farfalle, fusilli, lasagneblad, lasagnebladen, lasagnevel,
        lasagnevellen, linguine, macaroni, mie, mienestjes, noedel, noedels, orzo, pasta, pastaschelpen,
        penne, risoni, spaghetti, tagliatelle, vermicelli, vlindertjes`,
    },
  },
  {
    id: 'bakery',
    role: 'generic',
    names: {
      en: `bagel, baguette, biscuit, bread, bread roll, breadcrumb, breading, breadstick, bun, chapati,
        ciabatta, cookie, cracker, crispbread, crouton, crumb, dough, filo, flatbread, focaccia, ladyfinger,
        loaf, matzo, naan, panko, pastry, phyllo, pie crust, pie shell, pita, pitta, pizza base,
        pizza crust, pizza dough, rusk, sponge finger, toast, tortilla, wafer, wrap`,
      nl: `bagel, bammetje, beschuit, biscuit, bladerdeeg, bolletje, boterham, boterhammen, broden, brood,
        broodje, broodkruim, broodkruimels, ciabatta, cracker, crouton, deeg, filodeeg, focaccia,
        knäckebröd, koek, koekje, koekjes, kruim, lange vingers, matze, naan, paneermeel, paneermix, panko,
        pita, pizzabodem, pizzadeeg, quichedeeg, stokbrood, taartbodem, taartdeeg, toast, tortilla, wrap,
        zanddeeg`,
    },
  },
];
