import { words, type MealWordList } from './mealWord';

/** Medicine is never a food. */
export const MEDICINES: readonly MealWordList[] = words('ingredient', { kind: 'medicine' }, [
  [
    {},
    `medicine, medication, meds, tablet, pill, capsule, painkiller, laxative, antibiotic, probiotic,
      vitamin, multivitamin, supplement, medicijn, medicatie, pil, pijnstiller, laxeermiddel, antibiotica,
      antibioticum, probiotica, vitamine, maagtablet, Imodium, loperamide, Buscopan, mebeverine, Duspatal,
      Duspatalin, Colofac, Colpermin, peppermint oil, pepermuntolie, Tempocol, Iberogast, paracetamol,
      Dafalgan, ibuprofen, Nurofen, naproxen, diclofenac, aspirin, aspirine, omeprazole, omeprazol,
      pantoprazol, Rennie, Gaviscon, Movicol, Movicolon, macrogol, Forlax, Laxido, Dulcolax, bisacodyl,
      senna, Fybogel, Metamucil, psyllium, psylliumvezels, magnesium, lactase, Norit, simeticon,
      amitriptyline, linaclotide, Constella, Symprove, 💊, Pepto-Bismol, Silicolgel, Enterosgel, Wind-eze,
      Andrews, lansoprazole, sertraline, citalopram, metformin, metformine, codeine, cetirizine,
      antihistamine, melatonin, melatonine, iron tablet, ijzertablet, visolie, Motilium, domperidon,
      Spasmomen, Volcolon, Maalox, lactulose, Lemsip, Strepsils`,
  ],
]);
