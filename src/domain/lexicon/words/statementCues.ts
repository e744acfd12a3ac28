import type { WordList } from '../wordList';

/** Words that open a statement which is no part of the ingredient list. */
export const STATEMENT_CUES: readonly WordList[] = [
  {
    id: 'traces',
    role: 'cue',
    names: {
      en: `allergen, allergens, allergic, allergies, allergy, can contain, could contain, equipment,
        facility, factory, handles, in bold, ingredients in bold, made in a, made on, manufactured,
        may also contain, may contain, might contain, not suitable, packed in a, premises, processed in a,
        processed on, produced in, suitable for, trace amounts, trace of, traces, unsuitable`,
      nl: `aanwezigheid, allergeen, allergenen, allergenen-informatie, allergie, allergie-informatie,
        atelier, bakkerij, bedrijf, bevat mogelijk, eventuele, fabriek, gemaakt in, geproduceerd,
        geschikt voor, kan, kunnen, mogelijk, niet geschikt, omgeving, productielijn, ruimte, spoor, sporen,
        vervaardigd, verwerkt, werkplaats`,
    },
  },
  {
    id: 'contains',
    role: 'cue',
    names: { en: 'contain, contains', nl: 'bevat' },
  },
  {
    id: 'without',
    role: 'cue',
    names: {
      en: 'contains no, does not contain, free from, free of, no, without',
      nl: 'bevat geen, geen, vrij van, zonder',
    },
  },
  {
    id: 'serving',
    role: 'cue',
    names: {
      en: `add, delicious in, delicious on, delicious served, delicious with, directions, enjoy,
        great for, great in, great on, great with, ideal for, ideal with, instructions, perfect for,
        perfect with, serve, serving suggestion, to prepare, try`,
      nl: `bereidingsadvies, bereidingswijze, gebruik, gebruiksaanwijzing, gebruiksadvies, heerlijk,
        lekker, probeer, serveer, serveersuggestie, serveertip, serveren, tip, voeg`,
    },
  },
  {
    id: 'notice',
    role: 'cue',
    names: {
      en: `after opening, best before, calories, carbohydrate, caution, chocolate contains, consume,
        contains a source of, contains more than, customer, defrost, distributed, energy, excessive,
        freepost, freezing, kcal, keep, kJ, laxative, ltd, milk chocolate contains, net weight, net wt,
        nutrition, nutrition facts, nutritional information, nutritional values, of which saturates,
        of which sugars, once opened, packaged, packed for, please, produced for, protective atmosphere,
        recyclable, recycle, reference intake, refrigerate, refrigerated, room temperature, saturates, see,
        shake well, source of phenylalanine, storage, store, stored, suitable for vegans,
        suitable for vegetarians, typical values, use by, use within, warning, www`,
      nl: `antwoordnummer, beschermende, bewaar, bewaaradvies, bewaren, bewaring, bovenzijde,
        bron van fenylalanine, buiten bereik, consumentendienst, consumentenservice, datum, deksel,
        door de EU goedgekeurde, dosering, e-nummers, energie, gekoeld, gemiddelde, geproduceerd voor,
        geschikt voor veganisten, geschikt voor vegetariërs, gewicht, glasbak, herkomst, houdbaar,
        houdbaar tot, houdbaarheid, inhoud, invriezen, kamertemperatuur, kcal, keurmerk, kJ, klantenservice,
        koel, koelkast, kooktijd, koolhydraten, laxerend, na openen, na opening, netto, nettogewicht,
        onderzijde, ongeopend, ontdooien, ontdooiing, overmatig, percentages zijn, porties, postbus,
        referentie-inname, schudden, statiegeld, ten minste houdbaar, tenminste houdbaar, THT, uitlekgewicht,
        van biologische landbouw, van biologische oorsprong, van biologische teelt, verpakking, verpakt,
        voedingswaarde, voedingswaarden, voedingswaardes, vragen, waarvan suikers, waarvan verzadigd,
        waarvan verzadigde, www, zie, zijkant`,
    },
  },
];
