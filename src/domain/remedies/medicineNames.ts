import type { Language } from '../language';

/** Something that people with IBS take. These are names for a diary, and no advice. */
export interface KnownRemedy {
  name: Record<Language, string>;
  /** Brands and other names, comma-separated. They all count as one remedy. */
  otherNames: string;
  /** Usually taken for a bad moment or with one meal, and not every day. */
  isOccasional: boolean;
}

const listed =
  (isOccasional: boolean) =>
  (en: string, nl: string, otherNames: string): KnownRemedy => ({
    name: { en, nl },
    otherNames,
    isOccasional,
  });
const daily = listed(false);
const occasional = listed(true);

/** The form offers the first of these before anything is typed. */
export const KNOWN_REMEDIES: readonly KnownRemedy[] = [
  daily('Psyllium', 'Psylliumvezels', 'psyllium husk, ispaghula, vlozaad, Fybogel, Metamucil, Volcolon'),
  daily('Macrogol', 'Macrogol', 'Movicol, Movicolon, Laxido, Forlax, Miralax'),
  daily(
    'Peppermint oil',
    'Pepermuntolie',
    'peppermint capsule, pepermuntcapsule, Colpermin, Mintec, Tempocol',
  ),
  occasional('Loperamide', 'Loperamide', 'Imodium'),
  daily('Probiotics', 'Probiotica', 'probiotic, probioticum, Alflorex, Symprove'),
  occasional('Paracetamol', 'Paracetamol', 'Panadol, Dafalgan, Tylenol'),
  daily('Linaclotide', 'Linaclotide', 'Constella'),
  daily('Amitriptyline', 'Amitriptyline', 'Sarotex'),
  daily('Iberogast', 'Iberogast', 'STW'),
  occasional('Mebeverine', 'Mebeverine', 'Colofac, Duspatal, Duspatalin'),
  occasional('Hyoscine', 'Scopolaminebutyl', 'Buscopan'),
  occasional('Simeticone', 'Simeticon', 'simethicone, Wind-eze'),
  occasional('Lactase', 'Lactase', 'Kerutabs, Lactaid'),
  occasional('Alpha-galactosidase', 'Alfa-galactosidase', 'Beano'),
];

export const namesOfRemedy = ({ name, otherNames }: KnownRemedy): string[] => [
  ...new Set([...Object.values(name), ...otherNames.split(', ')]),
];

/** They say that something was taken, and not what. */
export const MEDICINE_FORMS =
  'medicine, medication, meds, tablet, pill, capsule, softgel, medicijn, medicatie, pil, 💊';

/** Makers also add these to food. */
export const SUPPLEMENTS = `vitamin, multivitamin, supplement, vitamine, magnesium, creatine, zinc, zink, fish oil, visolie,
  omega, collagen, collageen, folic acid, foliumzuur`;

const OTHER_MEDICINES = `painkiller, laxative, antibiotic, antacid, antihistamine, pijnstiller, laxeermiddel, antibiotica,
  antibioticum, maagtablet, ibuprofen, Nurofen, Advil, naproxen, diclofenac, aspirin, aspirine, codeine, omeprazole,
  omeprazol, pantoprazol, lansoprazole, Rennie, Gaviscon, Maalox, Tums, Andrews, Dulcolax, bisacodyl, senna,
  lactulose, Norit, Pepto-Bismol, Silicolgel, Enterosgel, Motilium, domperidon, Spasmomen, sertraline, citalopram,
  metformin, metformine, cetirizine, melatonin, melatonine, iron tablet, ijzertablet, Lemsip, Strepsils,
  Kyolic, aged garlic extract, odourless garlic, odorless garlic, knoflookdragee`;

/** Every word by which a medicine is known in the name of a meal, comma-separated. */
export const MEDICINE_NAMES = [
  ...KNOWN_REMEDIES.flatMap(namesOfRemedy),
  MEDICINE_FORMS,
  SUPPLEMENTS,
  OTHER_MEDICINES,
].join(', ');
